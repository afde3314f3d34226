import { useState, type ReactElement } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { RADIUS, SPACING, TARGET, TYPOGRAPHY } from '../../theme/tokens';
import { AppText, MAX_FONT_SCALE } from '../text';
import { FieldError } from './FieldError';

interface TextFieldProps<Values extends FieldValues, Output> extends TextInputProps {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
  label: string;
  hint?: string;
}

export function TextField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
): ReactElement {
  const { control, name, label, hint, ...inputProps } = props;
  const { colors } = useTheme();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const [isFocused, setFocused] = useState(false);
  const restingColor = isFocused ? colors.accent : colors.outline;

  return (
    <View style={styles.container}>
      <View style={[styles.frame, { borderColor: error ? colors.danger : restingColor }]}>
        <AppText variant="caption" color="secondary" style={styles.label}>
          {label}
        </AppText>
        <TextInput
          {...inputProps}
          ref={ref}
          aria-label={label}
          value={value}
          onChangeText={onChange}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[styles.input, inputProps.multiline && styles.multiline, { color: colors.text }]}
        />
      </View>
      <FieldError problem={error?.message} />
      {!error && hint !== undefined && <AppText color="secondary">{hint}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.tight },
  frame: { borderWidth: 1.5, borderRadius: RADIUS.field },
  // The input extends under the label, so the whole frame is one touch target.
  label: {
    paddingTop: 6,
    paddingHorizontal: SPACING.medium,
    marginBottom: -SPACING.gutter,
    pointerEvents: 'none',
  },
  input: {
    minHeight: TARGET.trip,
    paddingTop: SPACING.gutter,
    paddingBottom: 6,
    paddingHorizontal: SPACING.medium,
    fontSize: TYPOGRAPHY.heading.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
});
