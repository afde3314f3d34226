import { FUNCTIONS_REGION } from '@tipahiya/domain/api';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { setGlobalOptions } from 'firebase-functions/options';
import { defineJsonSecret } from 'firebase-functions/params';
import { createFunctions } from './createFunctions';
import { createKannelGateway } from './gateways/kannel';
import { createPaymentGateway } from './gateways/paymentGateway';
import { createTaskQueueScheduler } from './gateways/taskQueue';
import { createValhallaRouter } from './gateways/valhalla';
import type { ServerPorts } from './ports';
import { parseServerSettings } from './settings';

const settingsSecret = defineJsonSecret('SERVER_SETTINGS');
setGlobalOptions({ secrets: [settingsSecret] });

function createProductionPorts(): ServerPorts {
  const { kannel, valhalla, payments, ...secrets } = parseServerSettings(settingsSecret.value());
  const app = initializeApp();
  return {
    ...secrets,
    firestore: getFirestore(app),
    auth: getAuth(app),
    clock: Date,
    sms: createKannelGateway(kannel),
    router: createValhallaRouter(valhalla),
    payments: payments ? createPaymentGateway(payments) : null,
    deadlines: createTaskQueueScheduler(app, FUNCTIONS_REGION),
  };
}

// Firebase deploys each property of the bundle's CommonJS exports under its own name.
module.exports = createFunctions(createProductionPorts);
