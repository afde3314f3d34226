import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { RADIUS, SPACING } from '../../theme/tokens';
import { Touchable } from '../button';
import { AppText } from '../text';

export interface ChoiceProps<Value extends string> {
  label: string;
  options: readonly Value[];
  value: Value | null;
  getLabel(option: Value): string;
  onChange(option: NoInfer<Value>): void;
}

interface SegmentsProps<Value extends string> extends ChoiceProps<Value> {
  /** Set when the segments switch between views and do not store a choice. */
  isTabs?: boolean;
}

export function Segments<Value extends string>(props: SegmentsProps<Value>): ReactElement {
  const { label, options, value, getLabel, onChange, isTabs } = props;
  const { colors } = useTheme();
  return (
    <View
      role={isTabs ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[styles.group, { backgroundColor: colors.band }]}
    >
      {options.map(option => {
        const isSelected = option === value;
        return (
          <Touchable
            key={option}
            {...(isTabs
              ? { role: 'tab', 'aria-selected': isSelected }
              : { role: 'radio', 'aria-checked': isSelected })}
            onPress={() => onChange(option)}
            style={[styles.segment, isSelected && { backgroundColor: colors.fill }]}
          >
            <AppText variant="label" color={isSelected ? 'onFill' : 'text'} isCentered>
              {getLabel(option)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', borderRadius: RADIUS.card },
  segment: { flex: 1, justifyContent: 'center', paddingHorizontal: SPACING.tight, borderRadius: RADIUS.card },
});
