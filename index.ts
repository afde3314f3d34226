import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { parseAppSettings } from './src/config/settings';
import { startBugsnag } from './src/infrastructure/adapters/bugsnag';
import { createPhonePorts } from './src/infrastructure/adapters/phonePorts';
import { createApp } from './src/presentation/createApp';

const settings = parseAppSettings(Constants.expoConfig?.extra);
const crashReporter = startBugsnag(settings.BUGSNAG_API_KEY);
const firebaseOptions = {
  apiKey: settings.FIREBASE_API_KEY,
  projectId: settings.FIREBASE_PROJECT_ID,
  appId: settings.FIREBASE_APP_ID,
};

registerRootComponent(createApp(createPhonePorts(firebaseOptions, crashReporter)));
