import type { Fix } from '@tipahiya/domain/fix';
import { clearDriverData } from '../../infrastructure/persistedStore';
import { createAccount, type Account } from '../account/account';
import { startAnnouncements } from '../announcements/announcements';
import { createGuidance, type Guidance } from '../navigation/guidance';
import { createOffers, type Offers } from '../offers/offers';
import type { Identity } from '../session/session';
import { loadShift, type Shift } from '../shift/shift';
import type { AppServices } from './appServices';
import { loadDriverCore, type DriverCore } from './driverCore';
import { startServerSync } from './serverSync';
import { startWorkLoop } from './workLoop';

/** Lives from sign-in to sign-out, so no state can pass from one driver to the next. */
export interface DriverServices extends DriverCore {
  shift: Shift;
  offers: Offers;
  guidance: Guidance;
  account: Account;
  handleFixes(fixes: Fix[]): Promise<void>;
  /** Stops all work and clears the driver's data from the phone, except unsent commands. */
  close(): Promise<void>;
}

export async function startDriverServices(app: AppServices, identity: Identity): Promise<DriverServices> {
  const core = await loadDriverCore(app, identity);
  const shift = await loadShift(core);
  const offers = createOffers(core, shift);
  const guidance = createGuidance(core);
  const stopAnnouncements = startAnnouncements(core, offers, guidance);
  const stopServerSync = startServerSync(core, offers);
  const workLoop = startWorkLoop(core, shift, offers, guidance);

  return {
    ...core,
    shift,
    offers,
    guidance,
    account: createAccount(core, shift),
    handleFixes: workLoop.handleFixes,
    async close() {
      workLoop.stop();
      stopServerSync();
      stopAnnouncements();
      core.queryCache.close();
      await Promise.all([shift.close(), core.trips.close()]);
      await clearDriverData(identity.driverId);
    },
  };
}
