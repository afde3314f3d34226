import evaDefaults from '@eva-design/eva/themes/light.json';
import { ApplicationProvider } from '@ui-kitten/components';
import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { EVA_MAPPING } from './evaMapping';
import { PALETTES, type Colors } from './tokens';

export interface Theme {
  isDark: boolean;
  colors: Colors;
}

const THEMES = {
  light: { isDark: false, colors: PALETTES.light },
  dark: { isDark: true, colors: PALETTES.dark },
};

/** Overrides every variable that `EVA_MAPPING` uses, so one set of defaults serves both themes. */
function createEvaTheme({ colors }: Theme): Record<string, string> {
  return {
    ...evaDefaults,
    'color-primary-500': colors.fill,
    'background-basic-color-1': colors.page,
    'background-basic-color-2': colors.card,
    'background-basic-color-3': colors.band,
    'text-basic-color': colors.text,
  };
}

const EVA_THEMES = { light: createEvaTheme(THEMES.light), dark: createEvaTheme(THEMES.dark) };

const ThemeContext = createContext<Theme>(THEMES.light);

export function useTheme(): Theme {
  return use(ThemeContext);
}

interface ThemeProviderProps {
  scheme: keyof typeof THEMES;
  children: ReactNode;
}

export function ThemeProvider({ scheme, children }: ThemeProviderProps): ReactElement {
  return (
    <ThemeContext value={THEMES[scheme]}>
      <ApplicationProvider mapping={EVA_MAPPING} theme={EVA_THEMES[scheme]}>
        {children}
      </ApplicationProvider>
    </ThemeContext>
  );
}
