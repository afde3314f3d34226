import type { Leg } from '@tipahiya/domain/route';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layoutStyles, Row } from '../../shared/components/layout';
import { AppText, Icon } from '../../shared/components/text';
import { useText } from '../../shared/i18n/TextContext';

export const STOP_ICONS = {
  pickup: { name: 'circle-dot', color: 'accent' },
  drop: { name: 'location-dot', color: 'danger' },
} as const;

interface StopProps {
  leg: Leg;
  address: string;
  /** Replaces the plain "Pickup" or "Drop". */
  caption?: string;
}

export function Stop({ leg, address, caption }: StopProps): ReactElement {
  const { trip } = useText();
  return (
    <Row>
      <Icon {...STOP_ICONS[leg]} style={styles.icon} />
      <View style={layoutStyles.fill}>
        <AppText variant="caption" color="secondary">
          {caption ?? trip[leg]}
        </AppText>
        <AppText variant="label">{address}</AppText>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  icon: { width: 22, textAlign: 'center' },
});
