import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { IconButton } from '../../shared/components/button';
import { useText } from '../../shared/i18n/TextContext';
import { SPACING, TARGET } from '../../shared/theme/tokens';
import { useAppServices } from '../providers/services';

/** Maps add this to their bottom inset, which keeps Google's logo clear of the buttons. */
export const CONTROLS_HEIGHT = TARGET.standard + SPACING.medium;

interface MapControlsProps {
  isFollowing: boolean;
  onRecentre(): void;
}

export function MapControls({ isFollowing, onRecentre }: MapControlsProps): ReactElement {
  const { preferences } = useAppServices();
  const isVoiceOn = useStore(preferences, state => state.isVoiceOn);
  const { map } = useText();
  return (
    <>
      <IconButton
        label={isVoiceOn ? map.mute : map.unmute}
        icon={isVoiceOn ? 'volume-high' : 'volume-xmark'}
        isFloating
        onPress={() => preferences.setState({ isVoiceOn: !isVoiceOn })}
      />
      <IconButton
        label={map.recentre}
        icon="location-crosshairs"
        color={isFollowing ? 'mapRoute' : 'text'}
        isFloating
        onPress={onRecentre}
      />
    </>
  );
}
