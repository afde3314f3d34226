import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { RADIUS, SPACING } from '../../theme/tokens';
import { Touchable } from '../button';
import { AppText, Icon, type IconName } from '../text';
import type { Tone } from './IconBadge';
import { layoutStyles, Row } from './Row';

interface NoticeProps {
  title: string;
  body?: string;
  tone?: Tone;
  icon?: IconName;
  actions?: { label: string; onPress(): void }[];
}

const DEFAULT_ICONS: Record<Tone, IconName> = {
  accent: 'circle-check',
  warning: 'triangle-exclamation',
  danger: 'circle-exclamation',
};

export function Notice({ title, body, tone = 'warning', icon, actions = [] }: NoticeProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View role="alert" aria-live="polite" style={[styles.notice, { backgroundColor: colors[`${tone}Soft`] }]}>
      <Row>
        <Icon name={icon ?? DEFAULT_ICONS[tone]} color={tone} />
        <View style={layoutStyles.fill}>
          <AppText variant="label" color={tone}>
            {title}
          </AppText>
          {body !== undefined && <AppText>{body}</AppText>}
        </View>
      </Row>
      {actions.length > 0 && (
        <Row style={layoutStyles.wrap}>
          {actions.map(({ label, onPress }) => (
            <Touchable key={label} onPress={onPress} style={[styles.action, { borderColor: colors[tone] }]}>
              <AppText variant="label" color={tone} isCentered>
                {label}
              </AppText>
            </Touchable>
          ))}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: SPACING.small, padding: SPACING.medium, borderRadius: RADIUS.card },
  action: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.small,
    borderWidth: 1.5,
    borderRadius: RADIUS.field,
  },
});
