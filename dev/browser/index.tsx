import { registerRootComponent } from 'expo';
import { createApp } from '../../src/presentation/createApp';
import { Workbench } from './panel/Workbench';
import { createBrowserPorts } from './phone/browserPorts';

// The workbench frames this same page with `?phone`, so that the app gets a phone-sized window of its own.
const isPhone = new URLSearchParams(location.search).has('phone');

registerRootComponent(isPhone ? createApp(createBrowserPorts()) : Workbench);
