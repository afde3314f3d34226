import { inspect } from 'node:util';
import polylineCodec from '@mapbox/polyline';
import { decodePolyline } from '@tipahiya/domain/geometry';
import { describe, expect, it } from 'vitest';
import {
  FAULT_TIMEOUT_MS,
  HTTP_FAULTS,
  replyWithJson,
  startStubHttpServer,
} from './__fixtures__/stubHttpServer';
import { createValhallaRouter } from './valhalla';

const origin = { lat: 30.730001, lng: 76.780001 };
const destination = { lat: 30.732009, lng: 76.781009 };
const points = [origin, { lat: 30.731, lng: 76.78 }, { lat: 30.731, lng: 76.781 }, destination];
const start = { type: 1, begin_shape_index: 0 };
const arrival = { type: 4, begin_shape_index: 3 };

function encodeShape(shape) {
  return polylineCodec.encode(
    shape.map(({ lat, lng }) => [lat, lng]),
    6,
  );
}

function createReply(legOverrides = {}) {
  const leg = { shape: encodeShape(points), maneuvers: [start, arrival], ...legOverrides };
  return { trip: { legs: [leg], summary: { length: 0.319, time: 52.7 } } };
}

function findRoute(url: string, heading: number | null = null) {
  return createValhallaRouter({ url, timeoutMs: FAULT_TIMEOUT_MS }).findRoute(origin, destination, heading);
}

describe('request', () => {
  async function recordRequest(heading: number | null) {
    const { url, requests } = await startStubHttpServer(replyWithJson(200, createReply()));
    await findRoute(url, heading);
    return { ...requests[0], body: JSON.parse(requests[0].body) };
  }

  it('asks for a scooter route at 25 km/h without motorways', async () => {
    expect(await recordRequest(null)).toMatchObject({
      method: 'POST',
      path: '/route',
      body: {
        locations: [
          { lat: origin.lat, lon: origin.lng },
          { lat: destination.lat, lon: destination.lng },
        ],
        costing: 'motor_scooter',
        costing_options: { motor_scooter: { top_speed: 25, exclude_highways: true } },
      },
    });
  });

  it.each([
    [null, undefined],
    [0, 0],
    [90.4, 90],
    [359.7, 0],
  ])('sends the heading %s as %s', async (heading, expectedHeading) => {
    expect((await recordRequest(heading)).body.locations[0].heading).toBe(expectedHeading);
  });
});

describe('reply', () => {
  async function convertLeg(legOverrides = {}) {
    const { url } = await startStubHttpServer(replyWithJson(200, createReply(legOverrides)));
    return findRoute(url);
  }

  it('converts the summary to whole metres and seconds', async () => {
    expect(await convertLeg()).toMatchObject({ distanceMeters: 319, durationSeconds: 53 });
  });

  it('re-encodes the shape with five decimals', async () => {
    const { polyline } = await convertLeg();
    expect(decodePolyline(polyline)).toEqual([
      { lat: 30.73, lng: 76.78 },
      points[1],
      points[2],
      { lat: 30.73201, lng: 76.78101 },
    ]);
  });

  it.each([
    [8, 'straight'],
    [9, 'slight_right'],
    [10, 'right'],
    [12, 'u_turn'],
    [15, 'left'],
    [24, 'slight_left'],
  ])('converts maneuver type %i to %s', async (type, maneuver) => {
    const source = { type, begin_shape_index: 1, street_names: ['Jan Marg', 'NH5'] };
    const { turns } = await convertLeg({ maneuvers: [start, source, arrival] });
    expect(turns[0]).toEqual({ maneuver, pointIndex: 1, street: 'Jan Marg', exitNumber: null });
  });

  it('gives a roundabout its exit number and the street after the exit', async () => {
    const entry = { type: 26, begin_shape_index: 1, street_names: ['Matka Chowk'], roundabout_exit_count: 3 };
    const exit = { type: 27, begin_shape_index: 2, street_names: ['Madhya Marg'] };
    const { turns } = await convertLeg({ maneuvers: [start, entry, exit, arrival] });
    expect(turns.slice(0, 2)).toEqual([
      { maneuver: 'roundabout', pointIndex: 1, street: 'Madhya Marg', exitNumber: 3 },
      { maneuver: 'slight_left', pointIndex: 2, street: 'Madhya Marg', exitNumber: null },
    ]);
  });

  it('omits starts, merges and unknown maneuver types', async () => {
    const maneuvers = [
      start,
      { type: 25, begin_shape_index: 1 },
      { type: 99, begin_shape_index: 2 },
      arrival,
    ];
    const { turns } = await convertLeg({ maneuvers });
    expect(turns).toEqual([{ maneuver: 'arrive', pointIndex: 3, street: '', exitNumber: null }]);
  });

  it.each([
    ['an empty shape', { shape: '' }],
    ['a latitude out of range', { shape: encodeShape([...points.slice(1), { lat: 95, lng: 76 }]) }],
    ['no maneuvers', { maneuvers: [] }],
    ['no arrival', { maneuvers: [start] }],
    ['a turn beyond the shape', { maneuvers: [start, { type: 10, begin_shape_index: 9 }, arrival] }],
  ])('rejects a leg with %s', async (_name, legOverrides) => {
    await expect(convertLeg(legOverrides)).rejects.toThrow('malformed body: invalid trip.legs.0');
  });

  it.each(HTTP_FAULTS)('rejects $name without quoting a position', async ({ handler, expectedMessage }) => {
    const { url } = await startStubHttpServer(handler);
    const loggedError = await findRoute(url).catch(inspect);
    expect(loggedError).toMatch(expectedMessage);
    expect(loggedError).not.toMatch(/30\.73|76\.78/);
  });
});
