import type { CallableInput, CallableName, CallableReply, CallableResult } from '@tipahiya/domain/api';
import { createDataContext, type OperatorContext, type ServerContext } from '@tipahiya/functions/context';
import { createFunctions, type ServerFunctions } from '@tipahiya/functions/createFunctions';
import type { ServerPorts } from '@tipahiya/functions/ports';
import { reviewDriver } from '@tipahiya/functions/profile/review';
import type { CallableRequest } from 'firebase-functions/https';
import { readFileSync } from 'node:fs';
import { DEV_SECRETS } from '../secrets';
import { townRouter } from '../town/townRouter';
import { createAdminClients } from './adminClients';

export const SAMPLE_LICENCE_PATH = 'dev/seed/sample-licence.jpg';

export interface User {
  id: string;
  phone: string;
  /** Present for a sign-in through the driver app. */
  sessionId?: number;
}

/** The real functions, called without HTTP, against the Firestore and Auth emulators. */
export interface InProcessServer extends ServerContext, OperatorContext {
  functions: ServerFunctions;
  callAs<Name extends CallableName>(
    user: User | null,
    name: Name,
    input: CallableInput<Name>,
    headers?: Record<string, string>,
  ): Promise<CallableResult<Name>>;
  createUser(phone: string): Promise<User>;
  createDriver(profile: {
    phone: string;
    name: string;
    vehicleReg: string;
    isApproved: boolean;
  }): Promise<Required<User>>;
}

export function createInProcessServer(overrides: Partial<ServerPorts> = {}): InProcessServer {
  const ports: ServerPorts = {
    ...DEV_SECRETS,
    ...createAdminClients(),
    clock: Date,
    sms: { sendMessage: async () => {} },
    router: townRouter,
    payments: null,
    deadlines: { scheduleDeadline: async () => {} },
    ...overrides,
  };

  const server: InProcessServer = {
    ...ports,
    ...createDataContext(ports),
    operator: 'dev',
    functions: createFunctions(() => ports),
    async callAs(user, name, data, headers = {}) {
      const auth = user && { uid: user.id, token: { phone_number: user.phone, sessionId: user.sessionId } };
      const request = { data, auth, rawRequest: { headers } } as unknown as CallableRequest;
      return ((await server.functions[name].run(request)) as CallableReply<typeof name>).result;
    },
    async createUser(phone) {
      const { uid } = await server.auth.createUser({ phoneNumber: phone });
      return { id: uid, phone };
    },
    async createDriver({ phone, name, vehicleReg, isApproved }) {
      const driver = { ...(await server.createUser(phone)), sessionId: 1 };
      const licencePhoto = readFileSync(SAMPLE_LICENCE_PATH, 'base64');
      await server.callAs(driver, 'createProfile', { name, vehicleReg, payoutWallet: phone, licencePhoto });
      if (isApproved) await reviewDriver(server, driver.id, 'approve', null);
      return driver;
    },
  };
  return server;
}
