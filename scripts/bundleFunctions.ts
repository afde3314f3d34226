import { build } from 'esbuild';
import { writeFile } from 'node:fs/promises';
import lockfile from '../package-lock.json';

const EXTERNAL_DEPENDENCIES = {
  'firebase-admin': lockfile.packages['node_modules/firebase-admin'].version,
  'firebase-functions': lockfile.packages['node_modules/firebase-functions'].version,
};

/** Writes a deployable directory, and resolves to the paths of the bundled source files. */
export async function bundleFunctions(
  entryPath: string,
  outputDirectory: string,
  nodeVersion: string,
): Promise<string[]> {
  const { metafile } = await build({
    entryPoints: [entryPath],
    outfile: `${outputDirectory}/index.js`,
    bundle: true,
    platform: 'node',
    external: Object.keys(EXTERNAL_DEPENDENCIES),
    metafile: true,
  });
  const manifest = {
    name: 'tipahiya-functions',
    private: true,
    main: 'index.js',
    engines: { node: nodeVersion },
    dependencies: EXTERNAL_DEPENDENCIES,
  };
  await writeFile(`${outputDirectory}/package.json`, JSON.stringify(manifest, null, 2));
  return Object.keys(metafile.inputs);
}
