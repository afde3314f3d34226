import type { CallableResult } from '@tipahiya/domain/api';
import { Refusal } from '@tipahiya/domain/refusal';
import { onAuthStateChanged, signInWithCustomToken, signOut, type Auth } from 'firebase/auth';
import type { StoreApi } from 'zustand/vanilla';
import type { CallFunction } from '../../infrastructure/firebase/callFunction';
import { loadPersistedStore } from '../../infrastructure/persistedStore';

export interface Identity {
  driverId: string;
  sessionId: number;
}

export interface SessionState {
  /** Saved apart from the token, because Auth can take a minute to start when offline. */
  identity: Identity | null;
  /** True after a sign-out caused by the account's deletion. */
  wasDeleted: boolean;
}

export interface Session {
  store: StoreApi<SessionState>;
  signIn(phone: string, code: string): Promise<void>;
  endSession(options: { wasDeleted: boolean }): Promise<void>;
}

export async function loadSession(auth: Auth, callFunction: CallFunction): Promise<Session> {
  const store = await loadPersistedStore<SessionState>('device:session', {
    identity: null,
    wasDeleted: false,
  });
  /** A code works once, so its token is kept for a retry in case the exchange does not get through. */
  const grants = new Map<string, CallableResult<'verifySignInCode'>>();

  // iOS keeps keychain items after an uninstall; a token without an identity is left from one.
  if (!store.getState().identity) void signOut(auth);
  onAuthStateChanged(auth, user => {
    if (!user && store.getState().identity) store.setState({ identity: null });
  });

  return {
    store,
    async signIn(phone, code) {
      const grantKey = `${phone}:${code}`;
      const grant =
        grants.get(grantKey) ?? (await callFunction('verifySignInCode', { phone, code, app: 'driver' }));
      grants.set(grantKey, grant);
      const { user } = await signInWithCustomToken(auth, grant.token).catch(error => {
        throw error.code === 'auth/network-request-failed' ? new Refusal('no_connection') : error;
      });
      grants.clear();
      store.setState({ identity: { driverId: user.uid, sessionId: grant.sessionId! }, wasDeleted: false });
    },
    async endSession({ wasDeleted }) {
      store.setState({ identity: null, wasDeleted });
      await signOut(auth);
    },
  };
}
