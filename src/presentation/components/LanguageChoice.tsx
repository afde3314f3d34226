import { LANGUAGES } from '@tipahiya/domain/language';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { resolveLanguage } from '../../modules/preferences/preferences';
import { Segments } from '../../shared/components/form';
import { CATALOGUES } from '../../shared/i18n/catalogues';
import { useText } from '../../shared/i18n/TextContext';
import { useAppServices } from '../providers/services';

export function LanguageChoice(): ReactElement {
  const { preferences } = useAppServices();
  const chosen = useStore(preferences, state => state.language);
  return (
    <Segments
      label={useText().account.language}
      options={LANGUAGES}
      value={resolveLanguage(chosen)}
      getLabel={language => CATALOGUES[language].common.languageName}
      onChange={language => preferences.setState({ language })}
    />
  );
}
