import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../shared/components/text';
import type { ColorName } from '../../shared/theme/tokens';

interface FigureProps {
  label: string;
  value: string;
  color?: ColorName;
  isCentered?: boolean;
}

/** A large number under its caption, announced as one item. */
export function Figure({ label, value, color, isCentered }: FigureProps): ReactElement {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`}>
      <AppText variant="caption" color="secondary" isCentered={isCentered}>
        {label}
      </AppText>
      <AppText variant="figure" color={color} isCentered={isCentered}>
        {value}
      </AppText>
    </View>
  );
}
