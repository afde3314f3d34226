import { join } from 'node:path';
import { decodePolyline, measureBearing } from '@tipahiya/domain/geometry';
import { createValhallaRouter } from '@tipahiya/functions/gateways/valhalla';
import { expect, it, onTestFinished } from 'vitest';
import { startValhalla } from './support/valhallaServer';

const MOTORWAY = { name: 'a motorway', lat: 30.1 };
const TAGGED_MOTORWAY = { name: 'a motorway tagged motor_vehicle=yes', lat: 30.3 };
const WEST_END_LNG = 76.095;
const WEST_JUNCTION_LNG = 76.1;
const EAST_END_LNG = 76.125;
const MIN_DETOUR_METERS = 13_000;

async function startMotorwayNetwork(options = {}) {
  const { url, actor, stop } = await startValhalla(
    join(import.meta.dirname, 'support/motorways.osm'),
    options,
  );
  onTestFinished(stop);
  return { actor, router: createValhallaRouter({ url }) };
}

it.each([MOTORWAY, TAGGED_MOTORWAY])('detours around $name that a car would take', async ({ lat }) => {
  const { actor, router } = await startMotorwayNetwork();
  const locations = [WEST_END_LNG, EAST_END_LNG].map(lon => ({ lat, lon }));
  const carReply = await actor.route({ locations, costing: 'auto' });
  const route = await router.findRoute({ lat, lng: WEST_END_LNG }, { lat, lng: EAST_END_LNG }, null);
  expect(carReply.trip.summary.has_highway).toBe(true);
  expect(route.distanceMeters).toBeGreaterThan(MIN_DETOUR_METERS);
});

it('starts on the nearest street when the origin is on a motorway', async () => {
  const { router } = await startMotorwayNetwork();
  const { lat } = TAGGED_MOTORWAY;
  const route = await router.findRoute(
    { lat, lng: WEST_JUNCTION_LNG + 0.002 },
    { lat, lng: EAST_END_LNG },
    null,
  );
  expect(decodePolyline(route.polyline)[0]).toEqual({ lat, lng: WEST_JUNCTION_LNG });
  expect(route.distanceMeters).toBeGreaterThan(MIN_DETOUR_METERS);
});

it('detours around an untagged motorway on a server that forbids hard exclusions', async () => {
  const { router } = await startMotorwayNetwork({ allowHardExclusions: false });
  const { lat } = MOTORWAY;
  const route = await router.findRoute({ lat, lng: WEST_END_LNG }, { lat, lng: EAST_END_LNG }, null);
  expect(route.distanceMeters).toBeGreaterThan(MIN_DETOUR_METERS);
});

it.each([0, 180])('sets off along a two-way street on the heading %i', async heading => {
  const { router } = await startMotorwayNetwork();
  const origin = { lat: MOTORWAY.lat + 0.02, lng: WEST_JUNCTION_LNG };
  const route = await router.findRoute(origin, { lat: MOTORWAY.lat, lng: EAST_END_LNG }, heading);
  const [firstPoint, secondPoint] = decodePolyline(route.polyline);
  expect(measureBearing(firstPoint, secondPoint)).toBeCloseTo(heading);
});
