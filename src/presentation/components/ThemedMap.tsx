import { useMemo, type ReactElement } from 'react';
import type { MapViewProps } from '../../infrastructure/ports';
import { useTheme } from '../../shared/theme/ThemeProvider';
import { useAppServices } from '../providers/services';

type ThemedMapProps = Pick<MapViewProps, 'camera'> & Partial<Omit<MapViewProps, 'isDark' | 'colors'>>;

const EMPTY_MAP = { vehicle: null, pickup: null, drop: null, line: null, insets: { top: 0, bottom: 0 } };

export function ThemedMap(props: ThemedMapProps): ReactElement {
  const { MapView } = useAppServices().ports;
  const { isDark, colors } = useTheme();
  const mapColors = useMemo(
    () => ({
      route: colors.mapRoute,
      land: colors.mapLand,
      road: colors.mapRoad,
      water: colors.mapWater,
      label: colors.secondary,
    }),
    [colors],
  );
  return <MapView {...EMPTY_MAP} {...props} isDark={isDark} colors={mapColors} />;
}
