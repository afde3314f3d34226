import { MINUTE_MS } from '@tipahiya/domain/time';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { LocationProblem } from '../../../src/infrastructure/ports';
import type { Simulator } from '../phone/simulator';

const LOCATION_CHOICES: Record<LocationProblem | '', string> = {
  '': 'Allowed all the time',
  foreground_denied: 'Denied',
  background_denied: 'Only while using the app',
  approximate_only: 'Approximate only',
  gps_off: 'GPS off',
};

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

function Checkbox({ label, isChecked, onChange }: CheckboxProps): ReactElement {
  return (
    <label>
      <input type="checkbox" checked={isChecked} onChange={({ target }) => onChange(target.checked)} />
      {label}
    </label>
  );
}

export function PhoneSection({ simulator: { device, activity } }: { simulator: Simulator }): ReactElement {
  const { locationProblem, isNetworkCut, isGpsSignalLost, isBatteryRestricted, clockErrorMs } =
    useStore(device);
  const outputs = useStore(activity, state => state.outputs);
  return (
    <>
      <section>
        <h2>Phone settings</h2>
        <label>
          Location
          <select
            value={locationProblem ?? ''}
            onChange={({ target }) =>
              device.setState({ locationProblem: (target.value as LocationProblem) || null })
            }
          >
            {Object.entries(LOCATION_CHOICES).map(([value, label]) => (
              <option key={value} value={value}>
                {label}
              </option>
            ))}
          </select>
        </label>
        <Checkbox
          label="Cut the network"
          isChecked={isNetworkCut}
          onChange={isChecked => device.setState({ isNetworkCut: isChecked })}
        />
        <Checkbox
          label="No GPS signal"
          isChecked={isGpsSignalLost}
          onChange={isChecked => device.setState({ isGpsSignalLost: isChecked })}
        />
        <Checkbox
          label="Battery saver"
          isChecked={isBatteryRestricted}
          onChange={isChecked => device.setState({ isBatteryRestricted: isChecked })}
        />
        <Checkbox
          label="Clock ten minutes fast"
          isChecked={clockErrorMs !== 0}
          onChange={isChecked => device.setState({ clockErrorMs: isChecked ? 10 * MINUTE_MS : 0 })}
        />
        <p>Reload the page to kill and reopen the app.</p>
      </section>
      <section>
        <h2>Voice, alerts and calls</h2>
        {outputs.length === 0 && <p>What the phone would say, ring or open shows here.</p>}
        <ul>
          {outputs.slice(0, 6).map(({ kind, text }, index) => (
            <li key={index}>
              <b>{kind}:</b> {text}
            </li>
          ))}
        </ul>
      </section>
    </>
  );
}
