import { OFFER_DURATION_MS } from '@tipahiya/domain/offers';
import { SECOND_MS } from '@tipahiya/domain/time';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { AppText } from '../../../shared/components/text';
import { useText } from '../../../shared/i18n/TextContext';
import { useTheme } from '../../../shared/theme/ThemeProvider';
import { useNow } from '../../hooks/useNow';

const SIZE = 72;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: SIZE / 2 - 3, strokeWidth: 6, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;
const URGENT_SECONDS = 5;

export function OfferCountdown({ expiresAt }: { expiresAt: number }): ReactElement {
  const { offer } = useText();
  const { colors } = useTheme();
  const remainingMs = Math.min(OFFER_DURATION_MS, Math.max(0, expiresAt - useNow()));
  const seconds = Math.ceil(remainingMs / SECOND_MS);
  const color = seconds <= URGENT_SECONDS ? 'danger' : 'accent';
  return (
    <View accessible role="timer" aria-label={offer.secondsLeft(seconds)} style={styles.countdown}>
      <Svg width={SIZE} height={SIZE} style={styles.ring}>
        <Circle {...RING} stroke={colors.band} />
        <Circle
          {...RING}
          stroke={colors[color]}
          strokeDasharray={CIRCUMFERENCE}
          strokeDashoffset={CIRCUMFERENCE * (1 - remainingMs / OFFER_DURATION_MS)}
        />
      </Svg>
      <AppText variant="figure" color={color}>
        {String(seconds)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
