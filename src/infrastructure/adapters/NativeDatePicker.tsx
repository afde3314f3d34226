import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { formatDay, parseDay } from '@tipahiya/domain/periods';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform } from 'react-native';
import type { DatePickerProps } from '../ports';

// Days go in and come out as calendar dates in the phone's own zone, so that zone cannot shift them.

function AndroidDatePicker({ day, lastDay, onSelect, onDismiss }: DatePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      value: parseDay(day),
      maximumDate: parseDay(lastDay),
      firstDayOfWeek: 1,
      onValueChange: (_event, date) => onSelect(formatDay(date)),
      onDismiss,
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);
  return null;
}

function IosDatePicker({
  day,
  lastDay,
  language,
  Frame,
  onSelect,
  onDismiss,
}: DatePickerProps): ReactElement {
  return (
    <Frame onDismiss={onDismiss}>
      <DateTimePicker
        display="inline"
        locale={`${language}-IN`}
        value={parseDay(day)}
        maximumDate={parseDay(lastDay)}
        onValueChange={(_event, date) => onSelect(formatDay(date))}
      />
    </Frame>
  );
}

export const NativeDatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;
