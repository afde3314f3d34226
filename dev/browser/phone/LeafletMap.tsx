import type { Point } from '@tipahiya/domain/geometry';
import { Asset } from 'expo-asset';
import {
  divIcon,
  latLngBounds,
  layerGroup,
  map as createMap,
  marker,
  polyline,
  type Layer,
  type Map,
} from 'leaflet';
import 'leaflet/dist/leaflet.css';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import dropImage from '../../../assets/markers/drop.png';
import pickupImage from '../../../assets/markers/pickup.png';
import vehicleImage from '../../../assets/markers/vehicle.png';
import type { MapViewProps } from '../../../src/infrastructure/ports';
import { RICKSHAW_STAND } from '../../town/town';
import { createTownLayer } from './townLayer';

const STREET_ZOOM = 16;
const ROUTE_PANE = 'route';

function createMarker(point: Point, image: number, degrees = 0): Layer {
  const html = `<img src="${Asset.fromModule(image).uri}" alt="" style="width: 36px; rotate: ${degrees}deg">`;
  return marker(point, {
    icon: divIcon({ html, className: '', iconSize: [36, 36] }),
    interactive: false,
    keyboard: false,
  });
}

/** Leaflet cannot rotate, so `heading_up` follows the vehicle with north up and only turns its marker. */
export function LeafletMap({
  camera,
  vehicle,
  pickup,
  drop,
  line,
  insets,
  colors,
  onPan,
}: MapViewProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);
  const mapRef = useRef<Map>(null);
  const isSnapshot = camera === 'snapshot';
  const handlePan = useEffectEvent(() => onPan?.());

  const moveCamera = useEffectEvent(() => {
    const map = mapRef.current!.invalidateSize({ pan: false });
    if (isSnapshot) {
      const points = [pickup ?? [], drop ?? [], line?.points ?? []].flat();
      map.fitBounds(latLngBounds(points), { padding: [24, 24], animate: false });
    } else if (vehicle && camera !== 'free') {
      const center = map.project(vehicle, STREET_ZOOM).add([0, (insets.bottom - insets.top) / 2]);
      map.setView(map.unproject(center, STREET_ZOOM), STREET_ZOOM, { animate: false });
    }
  });

  useEffect(() => {
    const options = {
      zoomControl: false,
      attributionControl: false,
      keyboard: false,
      zoomSnap: 0,
      minZoom: 10,
      maxZoom: 18,
    };
    const map = createMap(containerRef.current!, options).setView(RICKSHAW_STAND, STREET_ZOOM);
    map.createPane(ROUTE_PANE).style.zIndex = '550';
    map.on('dragstart', () => handlePan());
    mapRef.current = map;
    const observer = new ResizeObserver(() => moveCamera());
    observer.observe(containerRef.current!);
    return () => {
      observer.disconnect();
      map.remove();
    };
  }, []);

  useEffect(() => {
    const town = createTownLayer(colors, !isSnapshot).addTo(mapRef.current!);
    return () => void town.remove();
  }, [colors, isSnapshot]);

  useEffect(() => {
    const overlay = layerGroup().addTo(mapRef.current!);
    if (line)
      polyline(line.points, {
        pane: ROUTE_PANE,
        color: colors.route,
        weight: 6,
        dashArray: line.isDashed ? '4 12' : undefined,
      }).addTo(overlay);
    if (pickup) createMarker(pickup, pickupImage).addTo(overlay);
    if (drop) createMarker(drop, dropImage).addTo(overlay);
    if (vehicle) createMarker(vehicle, vehicleImage, vehicle.heading).addTo(overlay);
    moveCamera();
    return () => void overlay.remove();
  });

  return (
    <div
      ref={containerRef}
      data-testid="map"
      data-camera={camera}
      aria-hidden
      style={{ position: 'absolute', inset: 0, zIndex: 0, background: colors.land }}
    />
  );
}
