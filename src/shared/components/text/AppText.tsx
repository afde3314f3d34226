import { Text } from '@ui-kitten/components';
import type { ReactElement } from 'react';
import { StyleSheet, type TextProps } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { TYPOGRAPHY, type ColorName } from '../../theme/tokens';

interface AppTextProps extends Pick<TextProps, 'style' | 'role' | 'aria-label' | 'testID'> {
  variant?: keyof typeof TYPOGRAPHY;
  color?: ColorName;
  isCentered?: boolean;
  children: string;
}

/** Beyond this scale a trip's main action would leave a small screen. */
export const MAX_FONT_SCALE = 1.6;

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...props
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      {...props}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        styles.text,
        TYPOGRAPHY[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  centered: { textAlign: 'center' },
});
