import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { resolveLanguage, type Preferences } from '../../modules/preferences/preferences';
import { CATALOGUES } from '../../shared/i18n/catalogues';
import { TextContext } from '../../shared/i18n/TextContext';
import { ThemeProvider } from '../../shared/theme/ThemeProvider';
import { PALETTES } from '../../shared/theme/tokens';

interface AppearanceProviderProps extends Pick<Preferences, 'language' | 'theme'> {
  children: ReactNode;
}

export function AppearanceProvider({ language, theme, children }: AppearanceProviderProps): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? systemScheme : theme;
  useEffect(() => {
    void setBackgroundColorAsync(PALETTES[scheme].page);
  }, [scheme]);

  return (
    <TextContext value={CATALOGUES[resolveLanguage(language)]}>
      <ThemeProvider scheme={scheme}>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        {children}
      </ThemeProvider>
    </TextContext>
  );
}
