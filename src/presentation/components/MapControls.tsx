import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { IconButton } from '../../shared/components/button';
import { useText } from '../../shared/i18n/TextContext';
import { useAppServices } from '../providers/services';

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
