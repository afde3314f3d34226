import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import type { PanelState } from '../../server/panelRouter';
import type { Simulator } from '../phone/simulator';
import { BankSection } from './BankSection';
import { useControlState } from './control';
import { DrivingSection } from './DrivingSection';
import { PhoneSection } from './PhoneSection';
import { RiderSection } from './RiderSection';
import { SignInSection } from './SignInSection';
import './workbench.css';

const queryClient = new QueryClient();

function Panel({ simulator }: { simulator: Simulator }): ReactElement {
  const state = useControlState<PanelState>('/panel/state');
  if (!state) return <p>Waiting for the emulators…</p>;
  return (
    <aside>
      <SignInSection {...state} />
      <RiderSection {...state} simulator={simulator} />
      <DrivingSection {...state} simulator={simulator} />
      <BankSection />
      <PhoneSection simulator={simulator} />
    </aside>
  );
}

export function Workbench(): ReactElement {
  const [simulator, setSimulator] = useState<Simulator>();
  return (
    <main className="workbench">
      <iframe
        title="Phone"
        src="?phone"
        onLoad={({ currentTarget }) => setSimulator(currentTarget.contentWindow?.simulator)}
      />
      <QueryClientProvider client={queryClient}>
        {simulator && <Panel simulator={simulator} />}
      </QueryClientProvider>
    </main>
  );
}
