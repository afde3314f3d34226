import { FUNCTIONS_REGION, type CallableName } from '@tipahiya/domain/api';
import {
  onCall,
  onRequest,
  type CallableFunction,
  type HttpsFunction,
  type Request,
} from 'firebase-functions/https';
import { onSchedule, type ScheduleFunction } from 'firebase-functions/scheduler';
import { onTaskDispatched, type TaskQueueFunction } from 'firebase-functions/tasks';
import { sendSignInCode, verifySignInCode } from './auth/signIn';
import { runCallable, type CallableDefinition } from './callable';
import { identifyAnonymous, identifyDriver, identifyRider } from './callers';
import { resolveMaskedCall } from './calls/maskedCall';
import { createDataContext, type ServerContext } from './context';
import { acceptRequest } from './dispatch/acceptRequest';
import { advanceOfferRound, declineRequest, sweepOverdueOffers } from './dispatch/offerRounds';
import type { HttpReply } from './httpReply';
import type { OfferDeadline, ServerPorts } from './ports';
import { requestDeletion } from './privacy/deletion';
import { eraseRequestedDrivers } from './privacy/erasure';
import { hideExpiredRiderDetails } from './privacy/hideRiderDetails';
import { changePayoutWallet, sendPayoutCode } from './profile/payoutWallet';
import { createProfile, resubmitProfile } from './profile/profile';
import { cancelRide } from './rider/cancelRide';
import { rateRide, rateRider } from './rider/ratings';
import { requestRide } from './rider/requestRide';
import { reportProblem } from './trips/reportProblem';
import { refreshTripRoute } from './trips/routes';
import { submitTripCommands } from './trips/submitTripCommands';
import { receivePaymentCallback } from './wallet/paymentCallback';
import { sweepPendingTransfers } from './wallet/transfers';
import { requestWithdrawal } from './wallet/withdrawals';

type Callable = CallableFunction<unknown, unknown>;

export interface ServerFunctions extends Record<CallableName, Callable> {
  receivePaymentCallback: HttpsFunction;
  resolveMaskedCall: HttpsFunction;
  handleOfferDeadline: TaskQueueFunction<OfferDeadline>;
  sweepPendingWork: ScheduleFunction;
  runPrivacyJobs: ScheduleFunction;
}

/** `createPorts` runs at the first request, because secrets cannot be read while deploying. */
export function createFunctions(createPorts: () => ServerPorts): ServerFunctions {
  const region = FUNCTIONS_REGION;
  let context: ServerContext | undefined;

  function getContext(): ServerContext {
    if (!context) {
      const ports = createPorts();
      context = { ...ports, ...createDataContext(ports) };
    }
    return context;
  }

  function defineCallable<Name extends CallableName, Caller>(
    name: Name,
    identifyCaller: CallableDefinition<Name, Caller>['identifyCaller'],
    handle: CallableDefinition<Name, Caller>['handle'],
    options: { minInstances?: number } = {},
  ): Callable {
    const definition = { name, identifyCaller, handle };
    return onCall({ region, ...options }, request => runCallable(getContext(), definition, request));
  }

  function defineEndpoint(
    handle: (context: ServerContext, request: Request) => Promise<HttpReply>,
  ): HttpsFunction {
    return onRequest({ region, invoker: 'public' }, async (request, response) => {
      const reply = request.method === 'POST' ? await handle(getContext(), request) : { status: 405 };
      response.status(reply.status).send(reply.body);
    });
  }

  return {
    getServerTime: defineCallable('getServerTime', identifyAnonymous, async () => {}),
    sendSignInCode: defineCallable('sendSignInCode', identifyAnonymous, sendSignInCode),
    verifySignInCode: defineCallable('verifySignInCode', identifyAnonymous, verifySignInCode),

    createProfile: defineCallable('createProfile', identifyDriver, createProfile),
    resubmitProfile: defineCallable('resubmitProfile', identifyDriver, resubmitProfile),
    sendPayoutCode: defineCallable('sendPayoutCode', identifyDriver, sendPayoutCode),
    changePayoutWallet: defineCallable('changePayoutWallet', identifyDriver, changePayoutWallet),
    // Kept warm, because a cold start would use up part of the 20-second offer.
    acceptRequest: defineCallable('acceptRequest', identifyDriver, acceptRequest, { minInstances: 1 }),
    declineRequest: defineCallable('declineRequest', identifyDriver, declineRequest),
    submitTripCommands: defineCallable('submitTripCommands', identifyDriver, submitTripCommands),
    refreshTripRoute: defineCallable('refreshTripRoute', identifyDriver, refreshTripRoute),
    reportProblem: defineCallable('reportProblem', identifyDriver, reportProblem),
    rateRider: defineCallable('rateRider', identifyDriver, rateRider),
    requestWithdrawal: defineCallable('requestWithdrawal', identifyDriver, requestWithdrawal),
    requestDeletion: defineCallable('requestDeletion', identifyDriver, requestDeletion),

    requestRide: defineCallable('requestRide', identifyRider, requestRide),
    cancelRide: defineCallable('cancelRide', identifyRider, cancelRide),
    rateRide: defineCallable('rateRide', identifyRider, rateRide),

    receivePaymentCallback: defineEndpoint(receivePaymentCallback),
    resolveMaskedCall: defineEndpoint(resolveMaskedCall),

    handleOfferDeadline: onTaskDispatched<OfferDeadline>(
      { region, retryConfig: { maxAttempts: 3 } },
      ({ data }) => advanceOfferRound(getContext(), data.requestId),
    ),
    sweepPendingWork: onSchedule({ region, schedule: 'every 1 minutes' }, async () => {
      await Promise.all([sweepOverdueOffers(getContext()), sweepPendingTransfers(getContext())]);
    }),
    runPrivacyJobs: onSchedule({ region, schedule: 'every 10 minutes', timeoutSeconds: 540 }, async () => {
      await hideExpiredRiderDetails(getContext());
      await eraseRequestedDrivers(getContext());
    }),
  };
}
