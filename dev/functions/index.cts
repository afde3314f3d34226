import { createFunctions } from '@tipahiya/functions/createFunctions';
import { createPaymentGateway } from '@tipahiya/functions/gateways/paymentGateway';
import { CONTROL_URL } from '../addresses';
import { postJson } from '../postJson';
import { BANK_CREDENTIALS, DEV_SECRETS } from '../secrets';
import { createAdminClients } from '../server/adminClients';
import { townRouter } from '../town/townRouter';

// The emulator runs each function in its own process, so stand-ins with state live in the control server.
module.exports = createFunctions(() => ({
  ...DEV_SECRETS,
  ...createAdminClients(),
  clock: Date,
  sms: { sendMessage: message => postJson(`${CONTROL_URL}/inbox`, message) },
  router: townRouter,
  payments: createPaymentGateway({ url: `${CONTROL_URL}/bank`, ...BANK_CREDENTIALS }),
  deadlines: { scheduleDeadline: deadline => postJson(`${CONTROL_URL}/deadlines`, deadline) },
}));
