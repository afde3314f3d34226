import ngeohash from 'ngeohash';
import { measureDistance, type Point } from './geometry';

/** A geohash of `bits` bits. Two more bits split a cell into four. */
export interface Cell {
  bits: number;
  hash: number;
}

/** From about 4.9 × 2.4 km down to 76 × 38 m. firestore.rules checks the length of this list. */
const LEVEL_BITS = [26, 28, 30, 32, 34, 36, 38];

export function formatCell({ bits, hash }: Cell): string {
  return `${bits}:${hash.toString(36)}`;
}

export function listContainingCells({ lat, lng }: Point): string[] {
  return LEVEL_BITS.map(bits => formatCell({ bits, hash: ngeohash.encode_int(lat, lng, bits) }));
}

/** Returns the four children of `cell`, or none at the finest level. */
export function splitCell({ bits, hash }: Cell): Cell[] {
  if (bits === Math.max(...LEVEL_BITS)) return [];
  return [0, 1, 2, 3].map(quadrant => ({ bits: bits + 2, hash: hash * 4 + quadrant }));
}

/** Returns the metres from `point` to the nearest part of `cell`. */
export function measureCellDistance(point: Point, { bits, hash }: Cell): number {
  const [south, west, north, east] = ngeohash.decode_bbox_int(hash, bits);
  return measureDistance(point, {
    lat: Math.min(Math.max(point.lat, south), north),
    lng: Math.min(Math.max(point.lng, west), east),
  });
}

/** Returns the cells of `bits` bits that overlap the circle. */
export function coverCircle(center: Point, radiusMeters: number, bits: number): Cell[] {
  if (bits === 0) return [{ bits, hash: 0 }];
  return coverCircle(center, radiusMeters, bits - 2)
    .flatMap(splitCell)
    .filter(cell => measureCellDistance(center, cell) <= radiusMeters);
}
