import { readFile } from 'node:fs/promises';
import { bundleFunctions } from './bundleFunctions';
import { exportApp } from './exportApp';

const DEV_SOURCE_PATTERN = /^\/?(dev|test|bench)\/|__fixtures__|node_modules\/(eventemitter3|leaflet|ngraph)/;

function assertNoDevCode(bundleName: string, sources: string[]): void {
  // Guards the pattern above against a change in how bundlers write source paths.
  if (!sources.some(source => /^\/?domain\//.test(source)))
    throw new Error(`${bundleName} lists no domain/ source.`);
  const devSources = sources.filter(source => DEV_SOURCE_PATTERN.test(source));
  if (devSources.length > 0) throw new Error(`${bundleName} contains dev code: ${devSources.join(', ')}`);
  console.log(`${bundleName}: ${sources.length} source files, none from dev/`);
}

assertNoDevCode(
  'functions/dist/index.js',
  await bundleFunctions('functions/src/index.cts', 'functions/dist', '24'),
);

if (!process.argv.includes('--functions-only')) {
  for (const { bundle } of Object.values(await exportApp('dist', ['--source-maps']))) {
    assertNoDevCode(`dist/${bundle}`, JSON.parse(await readFile(`dist/${bundle}.map`, 'utf8')).sources);
  }
}
