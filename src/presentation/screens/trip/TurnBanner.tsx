import type { Maneuver } from '@tipahiya/domain/route';
import type { RouteProgress } from '@tipahiya/domain/routeTracker';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { layoutStyles, Notice, Row } from '../../../shared/components/layout';
import { AppText } from '../../../shared/components/text';
import { describeTurn, formatDistance } from '../../../shared/i18n/format';
import { useText } from '../../../shared/i18n/TextContext';
import { useTheme } from '../../../shared/theme/ThemeProvider';
import { RADIUS, SHADOW, SPACING } from '../../../shared/theme/tokens';

/** Road-sign arrows on a 24-unit grid; Font Awesome Free has none. */
const ARROW_PATHS: Record<Maneuver, string> = {
  straight: 'M12 21V4M6 10l6-6 6 6',
  slight_left: 'M16 21v-7L7 5M7 12V5h7',
  left: 'M18 21v-8a4 4 0 0 0-4-4H4M9 4 4 9l5 5',
  slight_right: 'M8 21v-7l9-9M17 12V5h-7',
  right: 'M6 21v-8a4 4 0 0 1 4-4h10M15 4l5 5-5 5',
  u_turn: 'M5 21V9a5.5 5.5 0 0 1 11 0v10M11 14l5 5 5-5',
  roundabout: 'M11 22v-5a5 5 0 1 1 3.5-8.5L20 3M14 3h6v6',
  arrive: 'M6 21V4h13l-3 4.5 3 4.5H6',
};

interface TurnBannerProps {
  progress: RouteProgress | null;
  hasRecentFix: boolean;
}

export function TurnBanner({ progress, hasRecentFix }: TurnBannerProps): ReactElement | null {
  const text = useText();
  const { colors } = useTheme();
  if (!hasRecentFix) return <Notice icon="satellite-dish" title={text.home.statuses.locating.title} />;
  if (!progress) return <Notice icon="compass" title={text.guidance.directionOnly} />;
  if (progress.isOffRoute) return <Notice icon="route" title={text.guidance.offRoute} />;
  const turn = progress.nextTurn;
  if (!turn) return null;

  const distance = formatDistance(turn.distanceMeters, text.units);
  const instruction = [describeTurn(turn, text), turn.street].filter(Boolean).join(' · ');
  return (
    <Row
      accessible
      role="group"
      aria-label={`${instruction}: ${distance}`}
      style={[styles.banner, { backgroundColor: colors.fill }]}
    >
      <Svg width={44} height={44} viewBox="0 0 24 24">
        <Path
          d={ARROW_PATHS[turn.maneuver]}
          fill="none"
          stroke={colors.onFill}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
      <View style={layoutStyles.fill}>
        <AppText variant="title" color="onFill">
          {distance}
        </AppText>
        <AppText variant="label" color="onFill">
          {instruction}
        </AppText>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: SPACING.medium,
    paddingVertical: SPACING.small,
    borderRadius: RADIUS.card,
    boxShadow: SHADOW.floating,
  },
});
