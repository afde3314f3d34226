import type { ReactElement } from 'react';
import type { DatePickerProps } from '../../../src/infrastructure/ports';
import { useText } from '../../../src/shared/i18n/TextContext';

export function BrowserDatePicker({
  day,
  lastDay,
  Frame,
  onSelect,
  onDismiss,
}: DatePickerProps): ReactElement {
  return (
    <Frame onDismiss={onDismiss}>
      <input
        type="date"
        aria-label={useText().earnings.pickDate}
        defaultValue={day}
        min="2020-01-01"
        max={lastDay}
        required
        style={{ fontSize: 18, padding: 12 }}
        onChange={({ target }) => target.validity.valid && onSelect(target.value)}
      />
    </Frame>
  );
}
