import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import logoImage from '../../../../assets/logo.png';
import { Row } from '../../../shared/components/layout';
import { AppText } from '../../../shared/components/text';
import { useText } from '../../../shared/i18n/TextContext';
import { BRAND, RADIUS, SPACING } from '../../../shared/theme/tokens';

export function BrandHeader(): ReactElement {
  const { common, signIn } = useText();
  const { top } = useSafeAreaInsets();
  return (
    <View style={styles.header}>
      <Svg style={StyleSheet.absoluteFill} width="100%" height="100%" aria-hidden>
        <Defs>
          <LinearGradient id="brand" x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={BRAND.green} />
            <Stop offset="1" stopColor={BRAND.lime} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#brand)" />
      </Svg>
      <Row style={[styles.brand, { marginTop: top }]}>
        <Image source={logoImage} style={styles.logo} accessibilityLabel="" />
        <View style={styles.words}>
          <AppText variant="figure" style={styles.ink}>
            {common.appName}
          </AppText>
          <AppText variant="label" style={styles.ink}>
            {signIn.tagline}
          </AppText>
        </View>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexGrow: 1, justifyContent: 'center', marginBottom: -RADIUS.panel },
  brand: { justifyContent: 'center', padding: SPACING.gutter, marginBottom: RADIUS.panel },
  logo: { width: 84, height: 84 },
  words: { flexShrink: 1 },
  ink: { color: BRAND.ink },
});
