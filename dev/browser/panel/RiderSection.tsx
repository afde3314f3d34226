import { PAYMENT_METHODS } from '@tipahiya/domain/records';
import { isBeforeStart } from '@tipahiya/domain/trip';
import type { ReactElement } from 'react';
import type { PanelState } from '../../server/panelRouter';
import type { Simulator } from '../phone/simulator';
import { sendControl } from './control';

export function RiderSection({
  driver,
  isDriverOnline,
  ride,
  simulator,
}: PanelState & { simulator: Simulator }): ReactElement {
  const canCancel = ride !== null && (ride.state === 'searching' || isBeforeStart(ride));
  const canRequest = isDriverOnline && !canCancel && ride?.state !== 'in_trip';

  async function requestRide(paymentMethod: string): Promise<void> {
    await sendControl('/panel/request-ride', { driverId: driver?.id, paymentMethod });
    simulator.events.emit('push');
  }

  return (
    <section>
      <h2>2. Be the rider</h2>
      <p>
        {isDriverOnline
          ? `Ride: ${ride?.state.replace('_', ' ') ?? 'none yet'}`
          : 'Go online in the app first.'}
      </p>
      {PAYMENT_METHODS.map(method => (
        <button key={method} disabled={!canRequest} onClick={() => requestRide(method)}>
          Send {method} ride
        </button>
      ))}
      <button
        disabled={!canCancel}
        onClick={() => sendControl('/panel/cancel-ride', { requestId: ride?.id })}
      >
        Cancel as the rider
      </button>
      <button
        disabled={ride?.state !== 'completed' || ride.stars !== null}
        onClick={() => sendControl('/panel/rate-ride', { requestId: ride?.id, stars: 5 })}
      >
        Give five stars
      </button>
      <p>
        Start code: <output aria-label="Start code">{ride?.startCode ?? '–'}</output>
      </p>
    </section>
  );
}
