import { CALLABLE_SCHEMAS } from '@tipahiya/domain/api';
import { createRequire } from 'node:module';
import { resolve } from 'node:path';
import { expect, test, vi } from 'vitest';
import { bundleFunctions } from '../../scripts/bundleFunctions';

const OUTPUT_DIRECTORY = '.dev/functions-entry';
await bundleFunctions('functions/src/index.cts', OUTPUT_DIRECTORY, '24');
const deployed = createRequire(import.meta.url)(resolve(OUTPUT_DIRECTORY));

test.each(Object.keys(deployed))('%s deploys to asia-south1 with the settings secret', name => {
  expect(deployed[name].__endpoint).toMatchObject({
    region: ['asia-south1'],
    secretEnvironmentVariables: [{ key: 'SERVER_SETTINGS' }],
  });
});

test('only the documented callables are public, so approval is not', () => {
  const callableNames = Object.keys(deployed).filter(name => deployed[name].__endpoint.callableTrigger);
  expect(callableNames).toEqual(Object.keys(CALLABLE_SCHEMAS));
});

test('a missing setting is named, and no stand-in takes its place', async () => {
  vi.stubEnv('SERVER_SETTINGS', '{}');
  await expect(async () => deployed.getServerTime.run({})).rejects.toThrow(
    /hashSecret is missing.*kannel is missing/,
  );
});
