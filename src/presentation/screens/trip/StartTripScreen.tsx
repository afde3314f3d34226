import { START_CODE_LENGTH } from '@tipahiya/domain/input';
import { getRemainingWait } from '@tipahiya/domain/trip';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../../shared/components/button';
import { Card } from '../../../shared/components/card';
import { CodeField } from '../../../shared/components/form';
import { Notice, Screen } from '../../../shared/components/layout';
import { AppText } from '../../../shared/components/text';
import { formatCountdown } from '../../../shared/i18n/format';
import { useText } from '../../../shared/i18n/TextContext';
import { AccessNotice } from '../../components/AccessNotice';
import { ActionDialog } from '../../components/ActionDialog';
import { Figure } from '../../components/Figure';
import { RefusalNotice } from '../../components/RefusalNotice';
import { RideChips } from '../../components/RideChips';
import { Stop } from '../../components/Stop';
import { useAction } from '../../hooks/useAction';
import { useNow } from '../../hooks/useNow';
import { useTrip } from '../../hooks/useRecords';
import { useDriverServices } from '../../providers/services';
import { PickupActions } from './PickupActions';
import { SafetyButton } from './SafetyButton';

function WaitCard(): ReactElement {
  const { trip: text } = useText();
  const trip = useTrip();
  const remainingWaitMs = getRemainingWait(trip, useNow());
  return (
    <Card>
      <Figure
        label={remainingWaitMs > 0 ? text.waiting : text.waitOver}
        value={formatCountdown(remainingWaitMs)}
      />
      <RideChips ride={trip} />
      <Stop leg="drop" address={trip.drop.address} />
    </Card>
  );
}

function GiveUpButton(): ReactElement {
  const { trips } = useDriverServices();
  const { trip: text } = useText();
  const [isConfirming, setConfirming] = useState(false);
  return (
    <>
      <Button label={text.giveUp} kind="tonal" onPress={() => setConfirming(true)} />
      {isConfirming && (
        <ActionDialog
          title={text.giveUpTitle}
          body={text.giveUpBody}
          confirmLabel={text.giveUpConfirm}
          onConfirm={trips.abandonStartCode}
          onDismiss={() => setConfirming(false)}
        />
      )}
    </>
  );
}

/** Also asks again, later in the trip, when the server refuses a code that was entered offline. */
export function StartTripScreen(): ReactElement {
  const { trips } = useDriverServices();
  const text = useText();
  const [isCorrection] = useState(trips.store.getState().pendingCode === 'refused');
  const [code, setCode] = useState('');
  const pauseMs = useStore(trips.store, state => state.codeRetryAt) - useNow();
  const start = useAction(trips.startTrip);

  return (
    <Screen
      title={text.trip.startTitle}
      headerAction={<SafetyButton />}
      footer={
        <Button
          label={text.trip.startTrip}
          icon="play"
          isLarge
          isDisabled={code.length < START_CODE_LENGTH || pauseMs > 0}
          isBusy={start.isRunning}
          onPress={() => start.run(code)}
        />
      }
    >
      <AccessNotice title={text.access.neededOnTrip} />
      {isCorrection && <Notice title={text.trip.codeRefused} body={text.trip.codeRefusedBody} />}
      <AppText variant="label">{text.trip.askCode}</AppText>
      <CodeField
        label={text.trip.startTitle}
        length={START_CODE_LENGTH}
        value={code}
        onChange={setCode}
        onComplete={start.run}
        autoComplete="off"
      />
      {pauseMs > 0 ? (
        <Notice
          tone="danger"
          title={text.refusals.start_code_paused[0]}
          body={text.refusalDetails.retryIn(formatCountdown(pauseMs))}
        />
      ) : (
        <RefusalNotice refusal={start.refusal?.reason === 'start_code_paused' ? null : start.refusal} />
      )}
      {isCorrection ? (
        <GiveUpButton />
      ) : (
        <>
          <PickupActions />
          <WaitCard />
        </>
      )}
    </Screen>
  );
}
