import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { RADIUS, SHADOW, type ColorName } from '../../theme/tokens';
import { Icon, type IconName } from '../text';
import { Touchable } from './Touchable';

interface IconButtonProps {
  label: string;
  icon: IconName;
  color?: ColorName;
  /** For a button over the map. */
  isFloating?: boolean;
  isDisabled?: boolean;
  onPress(): void;
}

export function IconButton({
  label,
  icon,
  color,
  isFloating,
  isDisabled,
  onPress,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.circle,
        isFloating && styles.floating,
        { backgroundColor: isFloating ? colors.page : colors.band },
      ]}
    >
      <Icon name={icon} color={isDisabled ? 'outline' : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
  floating: { boxShadow: SHADOW.floating },
});
