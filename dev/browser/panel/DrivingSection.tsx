import { decodePolyline } from '@tipahiya/domain/geometry';
import type { Leg } from '@tipahiya/domain/route';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import type { PanelState } from '../../server/panelRouter';
import { townRouter } from '../../town/townRouter';
import type { Simulator } from '../phone/simulator';

const SPEED_FACTORS = [1, 5, 20, 60];
const LEGS: Leg[] = ['pickup', 'drop'];

export function DrivingSection({ trip, simulator }: PanelState & { simulator: Simulator }): ReactElement {
  const [speedFactor, setSpeedFactor] = useState(20);
  const isDriving = useStore(simulator.activity, state => state.isDriving);

  async function driveTo(leg: Leg): Promise<void> {
    const route = await townRouter.findRoute(simulator.device.getState().position, trip![leg], null);
    await simulator.drivePath(decodePolyline(route.polyline), speedFactor);
  }

  return (
    <section>
      <h2>3. Drive</h2>
      {LEGS.map(leg => (
        <button key={leg} disabled={!trip || isDriving} onClick={() => driveTo(leg)}>
          Drive to {leg}
        </button>
      ))}
      <button disabled={!isDriving} onClick={() => simulator.activity.setState({ isDriving: false })}>
        Stop
      </button>
      <label>
        Speed
        <select value={speedFactor} onChange={({ target }) => setSpeedFactor(Number(target.value))}>
          {SPEED_FACTORS.map(factor => (
            <option key={factor} value={factor}>
              {factor}× real time
            </option>
          ))}
        </select>
      </label>
    </section>
  );
}
