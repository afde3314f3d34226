import type { Point } from '@tipahiya/domain/geometry';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import MapView, {
  Marker,
  Polyline,
  PROVIDER_GOOGLE,
  type LatLng,
  type MapStyleElement,
} from 'react-native-maps';
import dropImage from '../../../assets/markers/drop.png';
import pickupImage from '../../../assets/markers/pickup.png';
import vehicleImage from '../../../assets/markers/vehicle.png';
import type { MapViewProps } from '../ports';

const INDIA_CAMERA = { center: { latitude: 22.5, longitude: 79 }, zoom: 4, heading: 0, pitch: 0 };
const STREET_ZOOM = 16.5;
const CAMERA_ANIMATION_MS = 350;
const SNAPSHOT_PADDING = { top: 40, right: 40, bottom: 40, left: 40 };
const DASH_PATTERN = [12, 12];
/** Image markers with tracking off: the New Architecture clips view markers on Android. */
const MARKER_OPTIONS = { anchor: { x: 0.5, y: 0.5 }, tracksViewChanges: false };

function convertToLatLng({ lat, lng }: Point): LatLng {
  return { latitude: lat, longitude: lng };
}

function createNightStyle(colors: MapViewProps['colors']): MapStyleElement[] {
  return [
    { elementType: 'geometry', stylers: [{ color: colors.land }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: colors.land }] },
    { elementType: 'labels.text.fill', stylers: [{ color: colors.label }] },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: colors.road }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: colors.water }] },
  ];
}

export function GoogleMap(props: MapViewProps): ReactElement {
  const { camera, vehicle, pickup, drop, line, insets, isDark, colors, onPan } = props;
  const mapRef = useRef<MapView>(null);
  const [isReady, setReady] = useState(false);
  const isInteractive = camera !== 'snapshot';

  useEffect(() => {
    if (!isReady || !vehicle || camera === 'free' || camera === 'snapshot') return;
    const heading = camera === 'heading_up' ? vehicle.heading : 0;
    const target = { center: convertToLatLng(vehicle), heading, zoom: STREET_ZOOM };
    mapRef.current?.animateCamera(target, { duration: CAMERA_ANIMATION_MS });
  }, [isReady, camera, vehicle]);

  useEffect(() => {
    if (!isReady || camera !== 'snapshot') return;
    const points = [pickup ?? [], drop ?? [], line?.points ?? []].flat().map(convertToLatLng);
    mapRef.current?.fitToCoordinates(points, { edgePadding: SNAPSHOT_PADDING, animated: false });
  }, [isReady, camera, pickup, drop, line]);

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      provider={PROVIDER_GOOGLE}
      initialCamera={INDIA_CAMERA}
      customMapStyle={isDark ? createNightStyle(colors) : []}
      // Android throws if padding is set before the map is ready.
      mapPadding={isReady ? { ...insets, left: 0, right: 0 } : undefined}
      liteMode={!isInteractive}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={isInteractive}
      pitchEnabled={false}
      showsCompass={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setReady(true)}
      onPanDrag={onPan}
    >
      {line && (
        <Polyline
          coordinates={line.points.map(convertToLatLng)}
          strokeColor={colors.route}
          strokeWidth={6}
          lineDashPattern={line.isDashed ? DASH_PATTERN : undefined}
        />
      )}
      {pickup && <Marker {...MARKER_OPTIONS} coordinate={convertToLatLng(pickup)} image={pickupImage} />}
      {drop && <Marker {...MARKER_OPTIONS} coordinate={convertToLatLng(drop)} image={dropImage} />}
      {vehicle && (
        <Marker
          {...MARKER_OPTIONS}
          coordinate={convertToLatLng(vehicle)}
          image={vehicleImage}
          rotation={vehicle.heading}
          zIndex={1}
          flat
        />
      )}
    </MapView>
  );
}
