import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { RADIUS, SPACING } from '../../theme/tokens';
import { Touchable } from '../button';
import { layoutStyles } from '../layout';
import { AppText, Icon } from '../text';
import type { ChoiceProps } from './Segments';

interface RadioListProps<Value extends string> extends ChoiceProps<Value> {
  /** Returns why `option` cannot be chosen now, or null. */
  getDisabledReason?(option: Value): string | null;
}

export function RadioList<Value extends string>(props: RadioListProps<Value>): ReactElement {
  const { label, options, value, getLabel, getDisabledReason, onChange } = props;
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={styles.list}>
      {options.map(option => {
        const isSelected = option === value;
        const disabledReason = getDisabledReason?.(option) ?? null;
        return (
          <Touchable
            key={option}
            role="radio"
            aria-checked={isSelected}
            disabled={disabledReason !== null}
            onPress={() => onChange(option)}
            style={[
              layoutStyles.row,
              styles.option,
              { backgroundColor: isSelected ? colors.accentSoft : colors.band },
              disabledReason !== null && styles.disabled,
            ]}
          >
            {disabledReason !== null ? (
              <Icon name="clock" size={22} color="secondary" />
            ) : (
              <View
                style={[
                  styles.dot,
                  { borderColor: isSelected ? colors.accent : colors.outline },
                  isSelected && styles.selectedDot,
                ]}
              />
            )}
            <View style={layoutStyles.fill}>
              <AppText variant="label" color={disabledReason === null ? 'text' : 'secondary'}>
                {getLabel(option)}
              </AppText>
              {disabledReason !== null && <AppText color="secondary">{disabledReason}</AppText>}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.small },
  option: { paddingHorizontal: SPACING.medium, paddingVertical: SPACING.small, borderRadius: RADIUS.card },
  disabled: { backgroundColor: 'transparent' },
  dot: { width: 22, height: 22, borderWidth: 2, borderRadius: RADIUS.round },
  selectedDot: { borderWidth: 7 },
});
