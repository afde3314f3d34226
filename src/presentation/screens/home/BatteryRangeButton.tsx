import { kilometresSchema } from '@tipahiya/domain/input';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import * as v from 'valibot';
import { useStore } from 'zustand';
import { selectMetersLeft } from '../../../modules/range/batteryRange';
import { Button, Touchable } from '../../../shared/components/button';
import { TextField } from '../../../shared/components/form';
import { layoutStyles } from '../../../shared/components/layout';
import { Dialog } from '../../../shared/components/popup';
import { AppText, Icon } from '../../../shared/components/text';
import { formatKilometres } from '../../../shared/i18n/format';
import { useText } from '../../../shared/i18n/TextContext';
import { useTheme } from '../../../shared/theme/ThemeProvider';
import { RADIUS, SHADOW, SPACING } from '../../../shared/theme/tokens';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useDriverServices } from '../../providers/services';

const LOW_RANGE_METERS = 10_000;
const formSchema = v.object({ kilometres: kilometresSchema });

function BatteryRangeDialog({ isCounting, onClose }: { isCounting: boolean; onClose(): void }): ReactElement {
  const { range } = useDriverServices();
  const text = useText();
  const { control, handleSubmit } = useSchemaForm(formSchema, { kilometres: '' });

  function saveRange(kilometres: number | null): void {
    range.setKilometres(kilometres);
    onClose();
  }

  return (
    <Dialog
      title={text.range.title}
      body={text.range.body}
      action={{ label: text.common.save, onPress: handleSubmit(({ kilometres }) => saveRange(kilometres)) }}
      onDismiss={onClose}
    >
      <TextField control={control} name="kilometres" label={text.range.field} inputMode="decimal" autoFocus />
      {isCounting && <Button label={text.range.turnOff} kind="tonal" onPress={() => saveRange(null)} />}
    </Dialog>
  );
}

export function BatteryRangeButton(): ReactElement {
  const text = useText();
  const { colors } = useTheme();
  const metersLeft = useStore(useDriverServices().range.store, selectMetersLeft);
  const [isEditing, setEditing] = useState(false);
  const distanceLeft = metersLeft === null ? null : formatKilometres(metersLeft / 1000, text.units);
  const isLow = metersLeft !== null && metersLeft < LOW_RANGE_METERS;
  return (
    <>
      <Touchable
        aria-label={distanceLeft ? `${text.range.title}: ${distanceLeft}` : text.range.title}
        onPress={() => setEditing(true)}
        style={[layoutStyles.row, styles.pill, { backgroundColor: colors.page }]}
      >
        <Icon
          name={isLow ? 'battery-quarter' : 'battery-three-quarters'}
          color={isLow ? 'danger' : 'accent'}
        />
        {distanceLeft !== null && <AppText variant="label">{distanceLeft}</AppText>}
      </Touchable>
      {isEditing && <BatteryRangeDialog isCounting={metersLeft !== null} onClose={() => setEditing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  pill: {
    gap: SPACING.small,
    marginRight: 'auto',
    paddingHorizontal: 13,
    borderRadius: RADIUS.round,
    boxShadow: SHADOW.floating,
  },
});
