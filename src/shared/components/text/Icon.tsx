import createIconSet from '@expo/vector-icons/createIconSet';
import solidFont from '@fortawesome/fontawesome-free/webfonts/fa-solid-900.ttf';
import type { ReactElement } from 'react';
import type { TextStyle } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import type { ColorName } from '../../theme/tokens';
import { GLYPHS, type IconName } from './glyphs';

const FontAwesome6 = createIconSet(GLYPHS, 'FontAwesome6Free-Solid', solidFont);

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;

  style?: TextStyle;
}

/** Decorative: the control or text beside an icon carries its meaning. */
export function Icon({ name, size = 20, color = 'text', style }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <FontAwesome6 name={name} size={size} color={colors[color]} style={style} aria-hidden />;
}
