import { pointSchema } from '@tipahiya/domain/fix';
import { decodePolyline, encodePolyline, type Point } from '@tipahiya/domain/geometry';
import type { Maneuver, Route, Turn } from '@tipahiya/domain/route';
import * as v from 'valibot';
import type { Router } from '../ports';
import { joinUrl, parseJsonBody, postRequest } from './http';

export interface ValhallaOptions {
  /** The base URL, without `/route`. */
  url: string;
  timeoutMs?: number;
}

const GATEWAY_NAME = 'Valhalla';
const DEFAULT_TIMEOUT_MS = 3_000;
const TOP_SPEED_KMH = 25;
const SHAPE_PRECISION = 6;

/** Keyed by Valhalla's maneuver type. Starts, name changes and merges ask nothing of the driver. */
const MANEUVERS: Partial<Record<number, Maneuver>> = {
  4: 'arrive', // kDestination
  5: 'arrive', // kDestinationRight
  6: 'arrive', // kDestinationLeft
  8: 'straight', // kContinue
  9: 'slight_right', // kSlightRight
  10: 'right', // kRight
  11: 'right', // kSharpRight
  12: 'u_turn', // kUturnRight
  13: 'u_turn', // kUturnLeft
  14: 'left', // kSharpLeft
  15: 'left', // kLeft
  16: 'slight_left', // kSlightLeft
  17: 'straight', // kRampStraight
  18: 'slight_right', // kRampRight
  19: 'slight_left', // kRampLeft
  20: 'slight_right', // kExitRight
  21: 'slight_left', // kExitLeft
  22: 'straight', // kStayStraight
  23: 'slight_right', // kStayRight
  24: 'slight_left', // kStayLeft
  26: 'roundabout', // kRoundaboutEnter
  27: 'slight_left', // kRoundaboutExit: India drives on the left, so every exit is on the left.
};

const measurementSchema = v.pipe(v.number(), v.finite(), v.minValue(0));
const naturalNumberSchema = v.pipe(v.number(), v.integer(), v.minValue(0));
const streetNamesSchema = v.optional(v.array(v.string()), []);

const maneuverSchema = v.object({
  type: naturalNumberSchema,
  begin_shape_index: naturalNumberSchema,
  begin_street_names: streetNamesSchema,
  street_names: streetNamesSchema,
  roundabout_exit_count: v.optional(naturalNumberSchema),
});

type ValhallaManeuver = v.InferOutput<typeof maneuverSchema>;

const shapeSchema = v.pipe(
  v.string(),
  v.transform(shape => decodePolyline(shape, SHAPE_PRECISION)),
  v.array(pointSchema),
);

function isValidManeuverSequence(maneuvers: ValhallaManeuver[], pointCount: number): boolean {
  const lastManeuver = maneuvers.at(-1);
  if (!lastManeuver || MANEUVERS[lastManeuver.type] !== 'arrive') return false;
  return (
    lastManeuver.begin_shape_index === pointCount - 1 &&
    maneuvers
      .slice(1)
      .every((maneuver, index) => maneuver.begin_shape_index >= maneuvers[index].begin_shape_index)
  );
}

const legSchema = v.pipe(
  v.object({ shape: shapeSchema, maneuvers: v.array(maneuverSchema) }),
  v.check(({ shape, maneuvers }) => isValidManeuverSequence(maneuvers, shape.length)),
);

const replySchema = v.object({
  trip: v.object({
    legs: v.strictTuple([legSchema]),
    summary: v.object({ length: measurementSchema, time: measurementSchema }),
  }),
});

function buildLocation({ lat, lng }: Point, heading: number | null): object {
  return {
    lat,
    lon: lng,
    heading: heading === null ? undefined : Math.round(heading) % 360,
    // `exclude_highways` still lets a route start or end on a motorway.
    search_filter: { max_road_class: 'trunk' },
  };
}

function getStreetName({ begin_street_names, street_names }: ValhallaManeuver): string {
  return begin_street_names[0] ?? street_names[0] ?? '';
}

function convertManeuvers(maneuvers: ValhallaManeuver[]): Turn[] {
  return maneuvers.flatMap((source, index) => {
    const maneuver = MANEUVERS[source.type];
    if (!maneuver) return [];
    const isRoundabout = maneuver === 'roundabout';
    return {
      maneuver,
      pointIndex: source.begin_shape_index,
      // An entry names the roundabout itself; the exit that follows names the street.
      street: getStreetName(isRoundabout ? maneuvers[index + 1] : source),
      exitNumber: isRoundabout ? source.roundabout_exit_count || 1 : null,
    };
  });
}

export function createValhallaRouter({ url, timeoutMs = DEFAULT_TIMEOUT_MS }: ValhallaOptions): Router {
  return {
    async findRoute(origin, destination, heading): Promise<Route> {
      const body = await postRequest({
        gatewayName: GATEWAY_NAME,
        url: joinUrl(url, 'route'),
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({
          locations: [buildLocation(origin, heading), buildLocation(destination, null)],
          costing: 'motor_scooter',
          // The costing alone would take a motorway that is tagged `motor_vehicle=yes`.
          costing_options: { motor_scooter: { top_speed: TOP_SPEED_KMH, exclude_highways: true } },
          directions_type: 'maneuvers',
          units: 'kilometers',
        }),
        timeoutMs,
      });
      const {
        legs: [leg],
        summary,
      } = parseJsonBody(GATEWAY_NAME, replySchema, body).trip;
      return {
        polyline: encodePolyline(leg.shape),
        distanceMeters: Math.round(summary.length * 1000),
        durationSeconds: Math.round(summary.time),
        turns: convertManeuvers(leg.maneuvers),
      };
    },
  };
}
