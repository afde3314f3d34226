import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { execa } from 'execa';
import express from 'express';
import { requireLocalPackage } from './localPackages';
import { listenOnLoopback } from './loopback';

const runLocalBinary = execa({ preferLocal: true, localDir: import.meta.dirname });

/** Builds routing tiles from `osmFile` and serves Valhalla's `/route`, which its Node library lacks. */
export async function startValhalla(osmFile: string, { allowHardExclusions = true } = {}) {
  const { Actor } = requireLocalPackage('@valhallajs/valhallajs');
  const outputDirectory = await mkdtemp(join(tmpdir(), 'valhalla-'));
  const configFile = join(outputDirectory, 'config.json');
  const configArguments = [
    '--logging-type=',
    `--mjolnir-tile-dir=${join(outputDirectory, 'tiles')}`,
    `--mjolnir-tile-extract=${join(outputDirectory, 'tiles.tar')}`,
    `--service-limits-allow-hard-exclusions=${allowHardExclusions ? 'True' : 'False'}`,
  ];
  await runLocalBinary('valhalla', ['build_config', ...configArguments], { stdout: { file: configFile } });
  await runLocalBinary('valhalla', ['build_tiles', '--config', configFile, osmFile]);
  const actor = await Actor.fromConfigFile(configFile);

  const app = express().post('/route', express.json(), async (request, response) => {
    try {
      response.json(await actor.route(request.body));
    } catch (error) {
      response.status(error.httpCode).json({ error_code: error.code, error: error.message });
    }
  });
  const server = createServer(app);
  const port = await listenOnLoopback(server);

  async function stop() {
    server.close();
    await rm(outputDirectory, { recursive: true });
  }

  return { url: `http://127.0.0.1:${port}`, actor, stop };
}
