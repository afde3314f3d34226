import { requireLocalPackage } from './localPackages';
import { listenOnLoopback } from './loopback';

const DLT_ENTITY_TAG = 0x1400;
const DLT_TEMPLATE_TAG = 0x1401;

/** One SMS, or one part of a concatenated SMS. */
export interface SmsPart {
  sender: string;
  recipient: string;
  text: string;
  dataCoding: number;
  expiresAt: Date;
  dltEntityId: string;
  dltTemplateId: string;
}

/** Starts an SMPP server in the carrier's place, which records what Kannel puts on the wire. */
export async function startSmsc() {
  const parts: SmsPart[] = [];
  const server = requireLocalPackage('smpp').createServer(session => {
    // Kannel resets the connection when a test kills it.
    session.on('error', () => session.destroy());
    session.on('pdu', pdu => session.send(pdu.response()));
    session.on('submit_sm', pdu => {
      parts.push({
        sender: pdu.source_addr,
        recipient: pdu.destination_addr,
        text: pdu.short_message.message,
        dataCoding: pdu.data_coding,
        expiresAt: pdu.validity_period,
        dltEntityId: String(pdu[DLT_ENTITY_TAG]),
        dltTemplateId: String(pdu[DLT_TEMPLATE_TAG]),
      });
    });
  });
  const port = await listenOnLoopback(server);

  function stop() {
    server.close();
    for (const session of server.sessions) session.destroy();
  }

  return { port, parts, stop };
}
