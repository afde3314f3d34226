import { Refusal } from '@tipahiya/domain/refusal';
import { openSettings, openURL } from 'expo-linking';
import { Platform, Share } from 'react-native';
import type { SystemApps } from '../ports';

async function openApp(url: string): Promise<void> {
  await openURL(url).catch(() => Promise.reject(new Refusal('app_missing')));
}

export const systemApps: SystemApps = {
  dialNumber: phone => openApp(`tel:${phone}`),
  openSettings,
  openDirections: ({ lat, lng }) =>
    openApp(Platform.OS === 'ios' ? `maps://?daddr=${lat},${lng}` : `geo:${lat},${lng}?q=${lat},${lng}`),
  async shareText(message) {
    await Share.share({ message });
  },
};
