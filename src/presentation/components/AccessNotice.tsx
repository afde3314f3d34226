import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Notice } from '../../shared/components/layout';
import { useText } from '../../shared/i18n/TextContext';
import { useDriverServices } from '../providers/services';

/** Names what blocks location, if anything does, with the button that corrects it. */
export function AccessNotice({ title }: { title: string }): ReactElement | null {
  const { access } = useDriverServices();
  const problem = useStore(access.store, state => state.problem);
  const text = useText();
  if (!problem) return null;
  const label = problem === 'gps_off' ? text.access.turnOnGps : text.common.openSettings;
  return (
    <Notice
      tone="danger"
      icon="location-dot"
      title={title}
      body={text.access.problems[problem]}
      actions={[{ label, onPress: () => access.openRemedy(problem) }]}
    />
  );
}
