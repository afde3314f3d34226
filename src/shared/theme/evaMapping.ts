import type { ApplicationProviderProps } from '@ui-kitten/components';

type EvaMapping = Extract<ApplicationProviderProps, { mapping: unknown }>['mapping'];

const COMMON_META = {
  scope: 'all',
  appearances: { default: { default: true } },
  variantGroups: {},
  states: {},
} as const;

/** Only the components in use: Eva's full mapping is 100 kB, and UI Kitten compiles all of it at launch. */
export const EVA_MAPPING: EvaMapping = {
  version: 1,
  components: {
    Text: {
      meta: { ...COMMON_META, parameters: { fontFamily: { type: 'string' } } },
      appearances: { default: { mapping: { fontFamily: 'System' } } },
    },
    Layout: {
      meta: {
        ...COMMON_META,
        parameters: { backgroundColor: { type: 'string' } },
        variantGroups: { level: { 1: { default: true }, 2: { default: false } } },
      },
      appearances: {
        default: {
          mapping: {},
          variantGroups: {
            level: {
              1: { backgroundColor: 'background-basic-color-1' },
              2: { backgroundColor: 'background-basic-color-2' },
            },
          },
        },
      },
    },
  },
};
