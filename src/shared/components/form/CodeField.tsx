import { extractDigits } from '@tipahiya/domain/input';
import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import OTPTextView from 'react-native-otp-textinput';
import { useTheme } from '../../theme/ThemeProvider';
import { RADIUS, SPACING, TYPOGRAPHY } from '../../theme/tokens';

interface CodeFieldProps extends Pick<TextInputProps, 'autoFocus' | 'autoComplete'> {
  label: string;
  length: number;
  value: string;
  onChange(code: string): void;
  onComplete(code: string): void;
}

/**
 * The boxes only display. One invisible input over them takes the text, because a box holds a single
 * character and would truncate a pasted or autofilled code.
 */
export function CodeField({
  label,
  length,
  value,
  onChange,
  onComplete,
  ...inputProps
}: CodeFieldProps): ReactElement {
  const { colors } = useTheme();

  function handleChange(text: string): void {
    const digits = extractDigits(text);
    const addedDigits = digits.startsWith(value) ? digits.slice(value.length) : '';
    // Pasting a whole code, or typing after a complete one, replaces what was there.
    const isNewCode = addedDigits.length >= length || (addedDigits.length > 0 && value.length === length);
    const code = (isNewCode ? addedDigits : digits).slice(0, length);
    onChange(code);
    if (code.length === length && code !== value) onComplete(code);
  }

  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        <OTPTextView
          key={value}
          defaultValue={value}
          inputCount={length}
          disabled
          tabIndex={-1}
          allowFontScaling={false}
          tintColor={value.length === 0 ? colors.accent : colors.outline}
          offTintColor={Array.from({ length }, (_, index) =>
            index === value.length ? colors.accent : colors.outline,
          )}
          containerStyle={styles.row}
          textInputStyle={StyleSheet.flatten([
            styles.box,
            { color: colors.text, backgroundColor: colors.card },
          ])}
        />
      </View>
      <TextInput
        {...inputProps}
        aria-label={label}
        value={value}
        onChangeText={handleChange}
        inputMode="numeric"
        caretHidden
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: { pointerEvents: 'none' },
  row: { gap: SPACING.small },
  box: {
    flex: 1,
    width: 0,
    height: 60,
    margin: 0,
    padding: 0,
    borderWidth: 2,
    borderBottomWidth: 2,
    borderRadius: RADIUS.field,
    fontSize: TYPOGRAPHY.figure.fontSize,
    fontWeight: TYPOGRAPHY.figure.fontWeight,
  },
  // iOS ignores touches on a view with an opacity of 0.01 or less.
  input: { ...StyleSheet.absoluteFill, opacity: 0.02, color: 'transparent', fontSize: 1 },
});
