import type { Fare } from './fare';
import type { Point } from './geometry';
import type { Odometer } from './odometer';
import type { Day } from './periods';
import type { Leg, Route } from './route';

// Times are epoch milliseconds and money is integer paise; documents.ts converts both for Firestore.

export interface Place extends Point {
  address: string;
}

export interface Driver {
  id: string;
  phone: string;
  name: string;
  vehicleReg: string;
  vehicleType: 'electric_rickshaw';
  licencePhotoId: string;
  status: 'pending_review' | 'approved' | 'suspended';
  /** Why the operator sent the profile back or suspended the driver. */
  reviewNote: string | null;
  payoutWallet: string;
  /** The mean of `ratingCount` ratings; 0 before the first. */
  rating: number;
  ratingCount: number;
  /** The newest sign-in. Session ids increase, and only the newest may go online. */
  sessionId: number;
  createdAt: number;
  deletionRequestedAt: number | null;
}

export interface DriverPresence extends Point {
  driverId: string;
  online: boolean;
  heading: number;
  /** The geohash cells that contain the position, one for each level. */
  cells: string[];
  updatedAt: number;
  activeTripId: string | null;
}

export const PAYMENT_METHODS = ['online', 'cash'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];
export type PaymentState = 'pending' | 'paid' | 'failed' | 'cash_collected' | 'unpaid';

export interface RideRequest {
  id: string;
  riderId: string;
  riderFirstInitial: string;
  riderRating: number | null;
  pickup: Place;
  drop: Place;
  /** Pickup to drop; null when the router did not answer in time. */
  route: Route | null;
  estDistanceKm: number;
  estFarePaise: number;
  paymentMethod: PaymentMethod;
  verified: boolean;
  offeredTo: string[];
  /** Every driver offered this request in any round. */
  askedDriverIds: string[];
  round: number;
  offerExpiresAt: number;
  state: 'open' | 'accepted' | 'expired' | 'cancelled';
  createdAt: number;
}

export type TripState = 'to_pickup' | 'arrived' | 'in_trip' | 'completed' | 'cancelled';

export const DRIVER_CANCEL_REASONS = ['rider_no_show', 'rider_asked', 'vehicle_problem', 'other'] as const;
export type DriverCancelReason = (typeof DRIVER_CANCEL_REASONS)[number];
export type CancelReason = DriverCancelReason | 'rider_cancelled' | 'disputed' | 'voided';

export type TripFlag =
  'long_gap' | 'mocked_fix' | 'distance_mismatch' | 'quote_mismatch' | 'unapplied_commands';

export const PROBLEM_TOPICS = ['fare', 'payment', 'rider', 'safety', 'other'] as const;
export type ProblemTopic = (typeof PROBLEM_TOPICS)[number];

export interface ProblemReport {
  topic: ProblemTopic;
  note: string;
}

/** A trip's id equals its request's id, so a request can never have two trips. */
export interface Trip extends Fare {
  id: string;
  requestId: string;
  driverId: string;
  riderFirstInitial: string | null;
  riderRating: number | null;
  riderMaskedPhone: string | null;
  /** When the three rider fields are due to be removed; null before the end and after removal. */
  riderHideAt: number | null;
  pickup: Place;
  drop: Place;
  estDistanceKm: number;
  estFarePaise: number;
  /** An HMAC of the four digits under a server secret. */
  startCode: string;
  startCodeCheckDigit: number;
  refusedStartCodes: string[];
  /** The server checks no start code before this time. */
  startCodeRetryAt: number | null;
  state: TripState;
  cancelReason: CancelReason | null;
  createdAt: number;
  arrivedAt: number | null;
  startedAt: number | null;
  /** When the trip was completed or cancelled. */
  endedAt: number | null;
  updatedAt: number;
  distanceKm: number;
  odometer: Odometer;
  /** The newest session that has fed the odometer. */
  odometerSessionId: number;
  paymentMethod: PaymentMethod;
  paymentState: PaymentState;
  /** The current leg's route, and the driven path once the trip is completed. */
  routePolyline: string;
  routes: Record<Leg, Route | null>;
  drivenPolyline: string;
  /** The odometer reading at the last point of `drivenPolyline`. */
  drivenPolylineMeters: number;
  /** The highest command number processed, by session id. */
  processedSequences: Record<string, number>;
  flags: TripFlag[];
  problemReports: ProblemReport[];
  hasRatedRider: boolean;
  needsReview: boolean;
  /** Increases with every server write, which lets the phone discard stale copies. */
  revision: number;
}

/** What the rider may see of a request and its trip. */
export interface RideView {
  id: string;
  riderId: string;
  state: 'searching' | 'expired' | TripState;
  cancelReason: CancelReason | null;
  startCode: string | null;
  driverName: string | null;
  vehicleReg: string | null;
  driverRating: number | null;
  driverPosition: Point | null;
  maskedPhone: string | null;
  estFarePaise: number;
  farePaise: number | null;
  paymentMethod: PaymentMethod;
  paymentState: PaymentState;
  /** The rating that the rider gave, 1 to 5. */
  stars: number | null;
  createdAt: number;
}

export interface WalletEntry {
  id: string;
  driverId: string;
  type: 'trip_credit' | 'commission_debit' | 'withdrawal' | 'adjustment';
  /** Signed. The balance is the sum over entries that have not failed. */
  amountPaise: number;
  tripId: string | null;
  note: string | null;
  state: 'pending' | 'done' | 'failed';
  createdAt: number;
}

export interface Wallet {
  driverId: string;
  balancePaise: number;
  /** Increases with every change to the ledger, which tells the phone to reload it. */
  revision: number;
}

export interface Totals extends Fare {
  tripCount: number;
  cashPaise: number;
  onlinePaise: number;
}

export interface DailyTotals extends Totals {
  driverId: string;
  day: Day;
}

export interface DailyCosts {
  rentPaise: number;
  chargingPaise: number;
}

export interface RunningCosts {
  /** Each value applies from its day until the next key. */
  byDay: Record<Day, DailyCosts>;
  /** The key that the last write changed; the rules require it to be today. */
  changedDay: Day;
}
