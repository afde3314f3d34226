import { coverCircle, formatCell, measureCellDistance, splitCell, type Cell } from '@tipahiya/domain/cells';
import { measureDistance, type Point } from '@tipahiya/domain/geometry';
import { isPresenceLive, OFFER_RADIUS_METERS } from '@tipahiya/domain/offers';
import type { DataContext } from '../context';
import { MAX_FILTER_VALUES, readPresenceSample, type PresenceSample } from './presenceSample';

const DRIVERS_PER_OFFER = 3;
/** A crowded area is searched only while it could hold a driver this much nearer than those found. */
const TOLERANCE_METERS = 100;

const WHOLE_AREA_CELL_BITS = 26;
/** Each ring's cells fit in one query. */
const RINGS = [
  { radiusMeters: 150, cellBits: 34 },
  { radiusMeters: 600, cellBits: 32 },
  { radiusMeters: OFFER_RADIUS_METERS, cellBits: 28 },
];

interface Search {
  context: DataContext;
  pickup: Point;
  excludedIds: string[];
  distanceByDriverId: Map<string, number>;
}

interface Ranking {
  driverIds: string[];
  hasThreeIdle: boolean;
}

function addCandidates(search: Search, { presences }: PresenceSample): void {
  for (const presence of presences) {
    if (!isPresenceLive(presence, search.context.clock.now())) continue;
    if (search.excludedIds.includes(presence.driverId)) continue;
    search.distanceByDriverId.set(presence.driverId, measureDistance(presence, search.pickup));
  }
}

/** Returns `[driverId, distance]` pairs, nearest first. */
function listCandidates(search: Search, radiusMeters: number): [string, number][] {
  return [...search.distanceByDriverId]
    .filter(([, distance]) => distance <= radiusMeters)
    .sort(([, a], [, b]) => a - b)
    .slice(0, MAX_FILTER_VALUES);
}

function pruneCells(search: Search, cells: Cell[], radiusMeters: number): Cell[] {
  const lastOffered = listCandidates(search, radiusMeters).at(DRIVERS_PER_OFFER - 1);
  const maxDistance = lastOffered ? lastOffered[1] - TOLERANCE_METERS : radiusMeters;
  return cells.filter(cell => measureCellDistance(search.pickup, cell) <= maxDistance);
}

/** Branch and bound: sample the cells, split the occupied ones, and drop those too far to matter. */
async function searchRing(search: Search, ringCells: Cell[], radiusMeters: number): Promise<void> {
  let cells = ringCells;
  while (cells.length > 0) {
    const queried = cells.slice(0, MAX_FILTER_VALUES);
    // A random start gives every driver at a crowded stand a chance.
    const sample = await readPresenceSample(search.context, queried, search.context.db.presence.doc().id);
    addCandidates(search, sample);
    const now = search.context.clock.now();
    const hasStalePresence = sample.presences.some(presence => !isPresenceLive(presence, now));
    const occupied = new Set(sample.presences.flatMap(presence => presence.cells));
    const refineCell = (cell: Cell): Cell[] => {
      if (!occupied.has(formatCell(cell))) return [cell];
      const children = splitCell(cell);
      // A finest cell is read again only while that clears stale drivers out of it.
      return children.length === 0 && hasStalePresence ? [cell] : children;
    };
    const unfinished = sample.isComplete ? [] : queried.flatMap(refineCell);
    cells = pruneCells(search, [...unfinished, ...cells.slice(MAX_FILTER_VALUES)], radiusMeters);
  }
}

async function findOfferHolders({ db, clock }: DataContext, driverIds: string[]): Promise<string[]> {
  const { docs } = await db.rideRequests.where('offeredTo', 'array-contains-any', driverIds).get();
  const requests = docs.map(snapshot => snapshot.data());
  return requests
    .filter(request => clock.now() < request.offerExpiresAt)
    .flatMap(request => request.offeredTo);
}

async function rankCandidates(search: Search, radiusMeters: number): Promise<Ranking> {
  const nearestIds = listCandidates(search, radiusMeters).map(([driverId]) => driverId);
  if (nearestIds.length < DRIVERS_PER_OFFER) return { driverIds: nearestIds, hasThreeIdle: false };
  const holderIds = await findOfferHolders(search.context, nearestIds);
  const idleIds = nearestIds.filter(driverId => !holderIds.includes(driverId));
  return {
    driverIds: [...new Set([...idleIds, ...nearestIds])].slice(0, DRIVERS_PER_OFFER),
    hasThreeIdle: idleIds.length >= DRIVERS_PER_OFFER,
  };
}

/** Returns the nearest three available drivers within 3 km, preferring those who hold no other offer. */
export async function findDrivers(
  context: DataContext,
  pickup: Point,
  excludedIds: string[],
): Promise<string[]> {
  const search: Search = { context, pickup, excludedIds, distanceByDriverId: new Map() };

  // Where drivers are few, one query returns them all and saves a round trip for each ring.
  const wholeArea = await readPresenceSample(
    context,
    coverCircle(pickup, OFFER_RADIUS_METERS, WHOLE_AREA_CELL_BITS),
    null,
  );
  if (wholeArea.isComplete) {
    addCandidates(search, wholeArea);
    return (await rankCandidates(search, OFFER_RADIUS_METERS)).driverIds;
  }

  let ranking: Ranking = { driverIds: [], hasThreeIdle: false };
  for (const { radiusMeters, cellBits } of RINGS) {
    await searchRing(search, coverCircle(pickup, radiusMeters, cellBits), radiusMeters);
    ranking = await rankCandidates(search, radiusMeters);
    if (ranking.hasThreeIdle) break;
  }
  return ranking.driverIds;
}
