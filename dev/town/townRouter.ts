import {
  encodePolyline,
  measureBearing,
  measureDistance,
  measureOffset,
  measurePolyline,
  type Point,
} from '@tipahiya/domain/geometry';
import type { Route, Turn } from '@tipahiya/domain/route';
import type { Router } from '@tipahiya/functions/ports';
import createGraph, { type Graph } from 'ngraph.graph';
import { aStar } from 'ngraph.path';
import { DRIVING_METERS_PER_SECOND } from './simulateDrive';
import { BLOCK_METERS, COLUMN_STREETS, locateJunction, ROW_STREETS } from './town';

const LAST_INDEX = COLUMN_STREETS.length - 1;

type StreetGraph = Graph<Point, { street: string; costFactor: number }>;

/** Rows cost slightly more towards the north, so a route does not zigzag between equally short options. */
function describeStreet(streets: string[], index: number): { street: string; costFactor: number } {
  return { street: streets[index], costFactor: streets === ROW_STREETS ? 1 + index / 100 : 1 };
}

function createStreetGraph(): StreetGraph {
  const graph: StreetGraph = createGraph();
  for (let column = 0; column <= LAST_INDEX; column++) {
    for (let row = 0; row <= LAST_INDEX; row++) {
      graph.addNode(`${column},${row}`, locateJunction(column, row));
      if (column > 0)
        graph.addLink(`${column - 1},${row}`, `${column},${row}`, describeStreet(ROW_STREETS, row));
      if (row > 0)
        graph.addLink(`${column},${row - 1}`, `${column},${row}`, describeStreet(COLUMN_STREETS, column));
    }
  }
  return graph;
}

const graph = createStreetGraph();

/** Puts the node `id` where the nearest street passes `point`, linked to the junctions on either side. */
function placeEndpoint(id: string, point: Point): void {
  const { east, north } = measureOffset(locateJunction(0, 0), point);
  const [column, row] = [east, north].map(meters => Math.min(LAST_INDEX, Math.max(0, meters / BLOCK_METERS)));
  if (measureDistance(point, locateJunction(column, row)) > BLOCK_METERS)
    throw new Error(`The ${id} is outside the dev town.`);
  const [nearestColumn, nearestRow] = [Math.round(column), Math.round(row)];
  const isOnColumn = Math.abs(column - nearestColumn) < Math.abs(row - nearestRow);
  graph.removeNode(id);
  graph.addNode(id, isOnColumn ? locateJunction(nearestColumn, row) : locateJunction(column, nearestRow));
  for (const round of [Math.floor, Math.ceil]) {
    if (isOnColumn)
      graph.addLink(id, `${nearestColumn},${round(row)}`, describeStreet(COLUMN_STREETS, nearestColumn));
    else graph.addLink(id, `${round(column)},${nearestRow}`, describeStreet(ROW_STREETS, nearestRow));
  }
}

function findTownRoute(origin: Point, destination: Point): Route {
  placeEndpoint('origin', origin);
  placeEndpoint('destination', destination);
  const finder = aStar(graph, {
    distance: (from, to, link) => measureDistance(from.data, to.data) * link.data.costFactor,
  });
  const nodes = finder.find('origin', 'destination').reverse();

  const points = [nodes[0].data];
  const turns: Turn[] = [];
  nodes.slice(1).forEach((node, index) => {
    const corner = points[points.length - 1];
    if (measureDistance(corner, node.data) < 2) return;
    if (points.length > 1) {
      const angle =
        (measureBearing(corner, node.data) - measureBearing(points[points.length - 2], corner) + 360) % 360;
      const link = graph.getLink(nodes[index].id, node.id) ?? graph.getLink(node.id, nodes[index].id);
      const turn = { pointIndex: points.length - 1, street: link?.data.street ?? '', exitNumber: null };
      if (angle > 45 && angle < 315) turns.push({ ...turn, maneuver: angle < 180 ? 'right' : 'left' });
    }
    points.push(node.data);
  });
  turns.push({ maneuver: 'arrive', pointIndex: points.length - 1, street: '', exitNumber: null });

  const distanceMeters = Math.round(measurePolyline(points));
  return {
    polyline: encodePolyline(points),
    distanceMeters,
    durationSeconds: Math.round(distanceMeters / DRIVING_METERS_PER_SECOND),
    turns,
  };
}

export const townRouter: Router = {
  findRoute: async (origin, destination) => findTownRoute(origin, destination),
};
