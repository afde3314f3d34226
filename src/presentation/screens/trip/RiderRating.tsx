import type { CallableInput } from '@tipahiya/domain/api';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../../shared/components/button';
import { AppText } from '../../../shared/components/text';
import { useText } from '../../../shared/i18n/TextContext';
import { RefusalNotice } from '../../components/RefusalNotice';
import { useAction } from '../../hooks/useAction';
import { useTrip } from '../../hooks/useRecords';
import { useDriverServices } from '../../providers/services';

type Stars = CallableInput<'rateRider'>['stars'];

const STAR_COUNTS: Stars[] = [1, 2, 3, 4, 5];

export function RiderRating(): ReactElement | null {
  const { callFunction, trips } = useDriverServices();
  const { payment } = useText();
  const { id: tripId, hasRatedRider } = useTrip();
  const [givenStars, setGivenStars] = useState(0);
  const rate = useAction(async (stars: Stars) => {
    if (givenStars > 0) return;
    await trips.sendNow();
    await callFunction('rateRider', { tripId, stars });
    setGivenStars(stars);
  });
  if (hasRatedRider && givenStars === 0 && !rate.isRunning) return null;

  return (
    <View>
      <AppText variant="caption" color="secondary" isCentered>
        {payment.rateRider}
      </AppText>
      <View role="radiogroup" aria-label={payment.rateRider} style={styles.stars}>
        {STAR_COUNTS.map(stars => (
          <Touchable
            key={stars}
            role="radio"
            aria-label={payment.stars(stars)}
            aria-checked={stars === givenStars}
            style={styles.star}
            onPress={() => rate.run(stars)}
          >
            <AppText variant="figure" color="accent">
              {stars <= givenStars ? '★' : '☆'}
            </AppText>
          </Touchable>
        ))}
      </View>
      <RefusalNotice refusal={rate.refusal} />
    </View>
  );
}

const styles = StyleSheet.create({
  stars: { flexDirection: 'row', justifyContent: 'center' },
  star: { alignItems: 'center', justifyContent: 'center' },
});
