import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, StyleSheet, type ViewStyle } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { RADIUS, SHADOW, SPACING, TARGET, type ColorName } from '../../theme/tokens';
import { AppText, Icon, type IconName } from '../text';

interface Appearance {
  label: ColorName;
  background: ColorName | null;
  pressed: ColorName;
}

const APPEARANCES = {
  primary: { label: 'onFill', background: 'fill', pressed: 'fillPressed' },
  danger: { label: 'onFill', background: 'danger', pressed: 'text' },
  tonal: { label: 'text', background: 'band', pressed: 'border' },
  plain: { label: 'accent', background: null, pressed: 'accentSoft' },
} satisfies Record<string, Appearance>;

const DISABLED_APPEARANCE: Appearance = { label: 'secondary', background: 'band', pressed: 'band' };

export interface ButtonProps {
  label: string;
  icon?: IconName;
  kind?: keyof typeof APPEARANCES;
  /** For the main action of a driving screen. */
  isLarge?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: ViewStyle;
  onPress(): void;
}

export function Button(props: ButtonProps): ReactElement {
  const {
    label,
    icon,
    kind = 'primary',
    isLarge,
    isDisabled = false,
    isBusy = false,
    style,
    onPress,
  } = props;
  const { colors } = useTheme();
  const appearance = isDisabled ? DISABLED_APPEARANCE : APPEARANCES[kind];
  const background = kind === 'plain' ? null : appearance.background;

  function handlePress(): void {
    if (kind === 'primary') void impactAsync(ImpactFeedbackStyle.Light);
    onPress();
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={handlePress}
      style={({ pressed }) => [
        styles.button,
        isLarge && styles.large,
        kind === 'primary' && !isDisabled && styles.raised,
        background && { backgroundColor: colors[background] },
        pressed && { backgroundColor: colors[appearance.pressed] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[appearance.label]} aria-hidden />}
      {!isBusy && icon && <Icon name={icon} size={isLarge ? 22 : 18} color={appearance.label} />}
      <AppText variant={isLarge ? 'heading' : 'label'} color={appearance.label} isCentered>
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.small,
    minHeight: TARGET.standard + SPACING.tight,
    paddingHorizontal: SPACING.medium,
    paddingVertical: SPACING.small,
    borderRadius: RADIUS.card,
  },
  large: { minHeight: TARGET.trip + SPACING.tight },
  raised: { boxShadow: SHADOW.raised },
});
