import { execa } from 'execa';
import { readFile } from 'node:fs/promises';
import { OFFLINE_ENVIRONMENT } from './offlineEnvironment';

/** Native builds get the same two settings from .env. */
export const TREE_SHAKING = { EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH: '1', EXPO_UNSTABLE_TREE_SHAKING: '1' };

export interface PlatformExport {
  bundle: string;
  assets: { path: string }[];
}

/** Exports Hermes bytecode. The returned paths are relative to `outputDirectory`. */
export async function exportApp(
  outputDirectory: string,
  flags: string[],
): Promise<Record<string, PlatformExport>> {
  // Without --clear, Metro's cache can keep dev code in a production export.
  await execa('expo', ['export', ...flags, '--clear', '--output-dir', outputDirectory], {
    preferLocal: true,
    env: { ...OFFLINE_ENVIRONMENT, ...TREE_SHAKING },
  });
  return JSON.parse(await readFile(`${outputDirectory}/metadata.json`, 'utf8')).fileMetadata;
}
