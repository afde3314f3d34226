import { registerRootComponent } from 'expo';
import { createPhonePorts } from '../../src/infrastructure/adapters/phonePorts';
import { createApp } from '../../src/presentation/createApp';
import { FIREBASE_OPTIONS, HOST } from '../addresses';
import { connectEmulators } from '../connectEmulators';

const ports = createPhonePorts(FIREBASE_OPTIONS, { reportError: console.error });
connectEmulators(ports.firebase, process.env.EXPO_PUBLIC_EMULATOR_HOST ?? HOST);

registerRootComponent(createApp(ports));
