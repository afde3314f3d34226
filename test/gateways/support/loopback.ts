import { once } from 'node:events';
import { createServer, type AddressInfo, type Server } from 'node:net';

/** Returns the port that the system assigned. */
export async function listenOnLoopback(server: Server) {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return (server.address() as AddressInfo).port;
}

export async function findFreePorts(count: number) {
  const servers = Array.from({ length: count }, () => createServer());
  const ports = await Promise.all(servers.map(listenOnLoopback));
  await Promise.all(servers.map(server => once(server.close(), 'close')));
  return ports;
}
