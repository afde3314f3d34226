import { LANGUAGES, type Language } from '@tipahiya/domain/language';
import { getLocales } from 'expo-localization';
import type { StoreApi } from 'zustand/vanilla';
import { loadPersistedStore } from '../../infrastructure/persistedStore';

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;

export interface Preferences {
  /** Null follows the phone's setting. */
  language: Language | null;
  theme: (typeof THEME_CHOICES)[number];
  isVoiceOn: boolean;
}

export function loadPreferences(): Promise<StoreApi<Preferences>> {
  return loadPersistedStore<Preferences>('device:preferences', {
    language: null,
    theme: 'system',
    isVoiceOn: true,
  });
}

export function resolveLanguage(chosen: Language | null): Language {
  if (chosen) return chosen;
  const supported = getLocales().flatMap(({ languageCode }) =>
    LANGUAGES.filter(code => code === languageCode),
  );
  return supported[0] ?? 'en';
}
