import { movePoint } from '@tipahiya/domain/geometry';
import { calculateCheckDigit } from '@tipahiya/domain/startCode';
import { locateJunction, RICKSHAW_STAND } from '../../dev/town/town';

export function offsetFromStand(east, north = 0) {
  return movePoint(RICKSHAW_STAND, { east, north });
}

/** 400 m east of the stand. */
export const PICKUP = { ...locateJunction(4, 3), address: 'Post Office, Sadar Bazaar' };
/** 3.4 km by road from the pickup, which costs ₹44. */
export const DROP = { ...locateJunction(8, 7.5), address: 'Water Tank, Ring Road' };
export const ROAD_TO_DROP = [PICKUP, locateJunction(8, 3), DROP];

const ALL_CODES = Array.from({ length: 10_000 }, (_, number) => String(number).padStart(4, '0'));

/** Wrong codes that the phone cannot detect, because they have the right check digit. */
export function listCollidingCodes(code) {
  return ALL_CODES.filter(
    other => other !== code && calculateCheckDigit(other) === calculateCheckDigit(code),
  );
}

export function mistypeCode(code) {
  return `${(Number(code[0]) + 1) % 10}${code.slice(1)}`;
}
