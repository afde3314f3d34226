import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { callEmergency, sharePosition } from '../../../modules/safety/safety';
import { Button, IconButton } from '../../../shared/components/button';
import { MenuRow } from '../../../shared/components/card';
import { Dialog } from '../../../shared/components/popup';
import { useText } from '../../../shared/i18n/TextContext';
import { RefusalNotice } from '../../components/RefusalNotice';
import { useAction } from '../../hooks/useAction';
import { useTrip } from '../../hooks/useRecords';
import { useDriverServices } from '../../providers/services';
import type { Navigation } from '../../routes/routeParams';

function SafetyDialog({ onClose }: { onClose(): void }): ReactElement {
  const services = useDriverServices();
  const { safety } = useText();
  const navigation = useNavigation<Navigation>();
  const { id: tripId } = useTrip();
  const action = useAction((perform: () => Promise<void>) => perform().then(onClose));

  function openReport(): void {
    onClose();
    navigation.navigate('ReportProblem', { tripId });
  }

  return (
    <Dialog title={safety.title} notice={<RefusalNotice refusal={action.refusal} />} onDismiss={onClose}>
      <Button
        label={safety.callEmergency}
        icon="phone"
        kind="danger"
        isLarge
        onPress={() => action.run(() => callEmergency(services))}
      />
      <MenuRow
        icon="share-nodes"
        title={safety.sharePosition}
        onPress={() => action.run(() => sharePosition(services))}
      />
      <MenuRow icon="flag" title={safety.report} onPress={openReport} />
      <MenuRow
        icon="power-off"
        title={safety.goOffline}
        onPress={() => action.run(services.shift.goOffline)}
      />
    </Dialog>
  );
}

export function SafetyButton({ isFloating }: { isFloating?: boolean }): ReactElement {
  const { safety } = useText();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <IconButton
        label={safety.title}
        icon="shield-halved"
        color="danger"
        isFloating={isFloating}
        onPress={() => setOpen(true)}
      />
      {isOpen && <SafetyDialog onClose={() => setOpen(false)} />}
    </>
  );
}
