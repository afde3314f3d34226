import { defineConfig } from 'vitest/config';

const emulatorTimeouts = { testTimeout: 120_000, hookTimeout: 120_000 };

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'unit',
          include: [
            '{domain,src,functions,operator,dev}/**/*.test.ts',
            'test/{configuration,outbox}/*.test.ts',
          ],
          testTimeout: 60_000,
        },
      },
      { test: { name: 'rules', include: ['test/rules/*.test.ts'], ...emulatorTimeouts } },
      { test: { name: 'functions', include: ['test/functions/*.test.ts'], ...emulatorTimeouts } },
      { test: { name: 'faults', include: ['test/faults/*.test.ts'], testTimeout: 1_800_000 } },
      { test: { name: 'gateways', include: ['test/gateways/*.test.ts'], ...emulatorTimeouts } },
    ],
  },
});
