export type Maneuver =
  'straight' | 'slight_left' | 'left' | 'slight_right' | 'right' | 'u_turn' | 'roundabout' | 'arrive';

export interface Turn {
  maneuver: Maneuver;
  /** Index of the polyline point at which the turn is made. */
  pointIndex: number;
  /** The street after the turn; empty when it has no name. */
  street: string;
  /** The exit to take, counted from 1; null unless `maneuver` is `roundabout`. */
  exitNumber: number | null;
}

export interface Route {
  polyline: string;
  distanceMeters: number;
  durationSeconds: number;
  /** In driving order, ending with `arrive`. */
  turns: Turn[];
}

export type Leg = 'pickup' | 'drop';
