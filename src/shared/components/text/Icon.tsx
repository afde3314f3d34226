import FontAwesome6 from '@expo/vector-icons/FontAwesome6';
import type { ReactElement } from 'react';
import type { TextStyle } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import type { ColorName } from '../../theme/tokens';

interface IconProps {
  /** A Font Awesome 6 Free name. */
  name: string;
  size?: number;
  color?: ColorName;
  isSolid?: boolean;
  style?: TextStyle;
}

/** Decorative: the control or text beside an icon carries its meaning. */
export function Icon({ name, size = 20, color = 'text', isSolid = true, style }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <FontAwesome6 name={name} size={size} color={colors[color]} style={style} solid={isSolid} aria-hidden />
  );
}
