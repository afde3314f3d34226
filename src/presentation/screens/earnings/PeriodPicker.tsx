import { PERIOD_KINDS, shiftDay, type Day, type Period, type PeriodKind } from '@tipahiya/domain/periods';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton, Touchable } from '../../../shared/components/button';
import { Segments } from '../../../shared/components/form';
import { layoutStyles, Row } from '../../../shared/components/layout';
import { Dialog } from '../../../shared/components/popup';
import { AppText, Icon } from '../../../shared/components/text';
import { describePeriod } from '../../../shared/i18n/format';
import { useText } from '../../../shared/i18n/TextContext';
import { SPACING } from '../../../shared/theme/tokens';
import { useAppServices } from '../../providers/services';

interface PeriodPickerProps {
  period: Period;
  day: Day;
  today: Day;
  onChangeKind(kind: PeriodKind): void;
  onChangeDay(day: Day): void;
}

function PickerDialog(props: { children: ReactNode; onDismiss(): void }): ReactElement {
  return <Dialog title={useText().earnings.pickDate} {...props} />;
}

export function PeriodPicker({
  period,
  day,
  today,
  onChangeKind,
  onChangeDay,
}: PeriodPickerProps): ReactElement {
  const { ports, getLanguage } = useAppServices();
  const text = useText();
  const { earnings } = text;
  const [isPicking, setPicking] = useState(false);
  const description = describePeriod(period, today, text);

  function selectDay(selected: Day): void {
    setPicking(false);
    onChangeDay(selected);
  }

  return (
    <>
      <Segments
        isTabs
        label={earnings.period}
        options={PERIOD_KINDS}
        value={period.kind}
        getLabel={kind => earnings.periods[kind]}
        onChange={onChangeKind}
      />
      <Row>
        <IconButton
          label={earnings.earlier}
          icon="chevron-left"
          onPress={() => onChangeDay(shiftDay(period.firstDay, -1))}
        />
        <Touchable
          aria-label={`${earnings.pickDate}: ${description}`}
          style={[layoutStyles.row, styles.date]}
          onPress={() => setPicking(true)}
        >
          <Icon name="calendar-days" size={16} color="accent" />
          <AppText variant="label" isCentered>
            {description}
          </AppText>
        </Touchable>
        <IconButton
          label={earnings.later}
          icon="chevron-right"
          isDisabled={period.lastDay >= today}
          onPress={() => onChangeDay(shiftDay(period.lastDay, 1))}
        />
      </Row>
      {isPicking && (
        <ports.DatePicker
          day={day}
          lastDay={today}
          language={getLanguage()}
          Frame={PickerDialog}
          onSelect={selectDay}
          onDismiss={() => setPicking(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  date: { flex: 1, justifyContent: 'center', gap: SPACING.small },
});
