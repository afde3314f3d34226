import polylineCodec from '@mapbox/polyline';

export interface Point {
  lat: number;
  lng: number;
}

/** A displacement in metres on the local tangent plane. */
export interface Offset {
  east: number;
  north: number;
}

const METERS_PER_DEGREE = 111_195;
const RADIANS_PER_DEGREE = Math.PI / 180;
/** A typical ratio of road distance to straight-line distance in a town. */
const DETOUR_FACTOR = 1.3;

/** Rounded because `Math.cos` may differ in its last bit between Hermes and V8, and both must agree. */
function getMetersPerLongitudeDegree(lat: number): number {
  return Math.round(METERS_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE));
}

/** Equirectangular projection: its error is negligible over the length of a ride. */
export function measureOffset(from: Point, to: Point): Offset {
  return {
    east: (to.lng - from.lng) * getMetersPerLongitudeDegree((from.lat + to.lat) / 2),
    north: (to.lat - from.lat) * METERS_PER_DEGREE,
  };
}

export function movePoint(from: Point, { east, north }: Offset): Point {
  return {
    lat: from.lat + north / METERS_PER_DEGREE,
    lng: from.lng + east / getMetersPerLongitudeDegree(from.lat),
  };
}

/** Returns the straight-line distance in metres. */
export function measureDistance(from: Point, to: Point): number {
  const { east, north } = measureOffset(from, to);
  return Math.sqrt(east * east + north * north);
}

export function measurePolyline(points: Point[]): number {
  return points.slice(1).reduce((meters, point, index) => meters + measureDistance(points[index], point), 0);
}

/** For when no route is known. */
export function estimateRoadDistance(from: Point, to: Point): number {
  return measureDistance(from, to) * DETOUR_FACTOR;
}

/** Returns degrees clockwise from north, in [0, 360). */
export function measureBearing(from: Point, to: Point): number {
  const { east, north } = measureOffset(from, to);
  return (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360;
}

export function interpolatePoint(from: Point, to: Point, fraction: number): Point {
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lng: from.lng + (to.lng - from.lng) * fraction,
  };
}

/** Encodes with five decimals, the precision of every stored polyline. */
export function encodePolyline(points: Point[]): string {
  return polylineCodec.encode(points.map(({ lat, lng }) => [lat, lng]));
}

export function decodePolyline(polyline: string, precision = 5): Point[] {
  return polylineCodec.decode(polyline, precision).map(([lat, lng]) => ({ lat, lng }));
}
