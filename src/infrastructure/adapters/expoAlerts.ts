import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import {
  AndroidAudioUsage,
  AndroidImportance,
  dismissNotificationAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { speak, stop } from 'expo-speech';
import { Platform } from 'react-native';
import type { Alerts } from '../ports';

const CHANNEL_ID = 'rides';
const NOTIFICATION_ID = 'ride-alert';
const KEEP_AWAKE_TAG = 'trip';
const VIBRATION_PATTERN = [0, 700, 300, 700, 300, 700];

export function createExpoAlerts(): Alerts {
  setNotificationHandler({
    // Applies in the foreground, where the screen already shows the offer and only the sound is needed.
    handleNotification: async () => ({
      shouldPlaySound: true,
      shouldShowBanner: false,
      shouldShowList: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async requestPermission(channelName) {
      // Android 13 shows the prompt only once a channel exists.
      await setNotificationChannelAsync(CHANNEL_ID, {
        name: channelName,
        importance: AndroidImportance.MAX,
        enableVibrate: true,
        vibrationPattern: VIBRATION_PATTERN,
        audioAttributes: { usage: AndroidAudioUsage.ALARM },
      });
      await requestPermissionsAsync();
    },
    hasPermission: async () => (await getPermissionsAsync()).granted,
    async showRideAlert({ title, body }) {
      await scheduleNotificationAsync({
        identifier: NOTIFICATION_ID,
        content: { title, body, sound: true, vibrate: VIBRATION_PATTERN, priority: 'max' },
        trigger: { channelId: CHANNEL_ID },
      });
    },
    dismissRideAlert: () => dismissNotificationAsync(NOTIFICATION_ID),
    // Android does not parse a region in the language tag.
    speak: (text, language) =>
      speak(text, { language: Platform.OS === 'android' ? language : `${language}-IN` }),
    stopSpeaking: stop,
    setScreenAwake: isAwake =>
      isAwake ? activateKeepAwakeAsync(KEEP_AWAKE_TAG) : deactivateKeepAwake(KEEP_AWAKE_TAG),
  };
}
