import type { SmsMessage } from '@tipahiya/functions/ports';
import type { ReactElement } from 'react';
import { TEST_LOGINS } from '../../seed/testLogins';
import type { PanelState } from '../../server/panelRouter';
import { sendControl, useControlState } from './control';

export function SignInSection({ driver }: PanelState): ReactElement {
  const message = useControlState<SmsMessage[]>('/inbox')?.at(0);
  return (
    <section>
      <h2>1. Sign in</h2>
      <ul>
        {Object.values(TEST_LOGINS).map(({ phone, description }) => (
          <li key={phone}>
            <code>{phone.slice(3)}</code> {description}
          </li>
        ))}
        <li>Any other mobile number starts as a new driver.</li>
      </ul>
      <p>
        SMS code{message && ` for ${message.phone}`}:{' '}
        <output aria-label="SMS code">{message?.text.match(/\d{6}/) ?? '–'}</output>
      </p>
      {driver && <p>Signed in: {driver.phone}</p>}
      <button
        disabled={!driver || driver.status === 'approved'}
        onClick={() => sendControl('/panel/approve', { driverId: driver?.id })}
      >
        Approve the driver
      </button>
    </section>
  );
}
