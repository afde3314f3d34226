import { movePoint, type Point } from '@tipahiya/domain/geometry';
import type { Place } from '@tipahiya/domain/records';

// Sukhpur is made up: a grid of nine streets each way, 400 m apart.

const SOUTH_WEST_CORNER = { lat: 26.5, lng: 80.9 };
export const BLOCK_METERS = 400;

/** North–south streets, from west to east. */
export const COLUMN_STREETS = [
  'Canal Road',
  'Neem Marg',
  'Mandi Road',
  'Station Road',
  'Sadar Bazaar',
  'College Road',
  'Peepal Gali',
  'Mill Road',
  'Ring Road',
];

/** East–west streets, from south to north. */
export const ROW_STREETS = [
  'Ghat Road',
  'Kumhar Gali',
  'Hospital Road',
  'Gulmohar Marg',
  'Main Road',
  'Kachehri Road',
  'Talab Road',
  'Bagh Marg',
  'Stadium Road',
];

export function locateJunction(column: number, row: number): Point {
  return movePoint(SOUTH_WEST_CORNER, { east: column * BLOCK_METERS, north: row * BLOCK_METERS });
}

function createPlace(name: string, column: number, row: number): Place {
  return { ...locateJunction(column, row), address: `${name}, ${COLUMN_STREETS[column]}` };
}

export const PLACES = {
  clockTower: createPlace('Clock Tower', 4, 4),
  station: createPlace('Railway Station', 3, 0),
  market: createPlace('Sabzi Mandi', 2, 5),
  hospital: createPlace('District Hospital', 6, 2),
  college: createPlace('Girls’ College', 5, 7),
  busStand: createPlace('Bus Stand', 8, 4),
  ghat: createPlace('Ram Ghat', 0, 1),
  stadium: createPlace('Stadium Gate', 1, 8),
  mill: createPlace('Sugar Mill', 7, 8),
};

/** Where the simulated phone starts. */
export const RICKSHAW_STAND = locateJunction(3, 3);

export const AREAS = [
  { kind: 'water', corners: [locateJunction(3.1, 6.1), locateJunction(3.9, 6.9)] },
  { kind: 'water', corners: [locateJunction(-1, -0.7), locateJunction(9, -0.2)] },
  { kind: 'park', corners: [locateJunction(2.1, 3.1), locateJunction(2.9, 3.9)] },
  { kind: 'park', corners: [locateJunction(5.1, 4.1), locateJunction(5.9, 4.9)] },
];
