import { convertToPaise, convertToRupees } from './money';
import type {
  DailyTotals,
  Driver,
  DriverPresence,
  RideRequest,
  RideView,
  RunningCosts,
  Trip,
  Wallet,
  WalletEntry,
} from './records';

/** The collections that a client can read. */
export interface ClientRecords {
  drivers: Driver;
  presence: DriverPresence;
  rideRequests: RideRequest;
  rideViews: RideView;
  trips: Trip;
  walletEntries: WalletEntry;
  wallets: Wallet;
  dailyTotals: DailyTotals;
  runningCosts: RunningCosts;
}

type Fields = Record<string, unknown>;

/** Fields stored in rupees. In records, the same name with the suffix `Paise` holds the value. */
const RUPEE_FIELDS: Record<string, string[] | undefined> = {
  rideRequests: ['estFare'],
  rideViews: ['estFare', 'fare'],
  trips: ['estFare', 'fare', 'commission', 'net'],
  walletEntries: ['amount'],
};

function isTimestamp(value: unknown): value is { toMillis(): number } {
  return typeof value === 'object' && value !== null && 'toMillis' in value;
}

/** Converts a whole or partial record to its stored form: rupees, and a timestamp for each `…At` field. */
export function encodeDocument(collectionName: string, record: object): Fields {
  const document: Fields = {};
  for (const [key, value] of Object.entries(record)) {
    const rupeeField = RUPEE_FIELDS[collectionName]?.find(field => key === `${field}Paise`);
    if (rupeeField) document[rupeeField] = value === null ? null : convertToRupees(value);
    else document[key] = key.endsWith('At') && typeof value === 'number' ? new Date(value) : value;
  }
  return document;
}

export function decodeDocument<T>(collectionName: string, document: Fields): T {
  const record: Fields = {};
  for (const [key, value] of Object.entries(document)) {
    if (RUPEE_FIELDS[collectionName]?.includes(key)) {
      record[`${key}Paise`] = value === null ? null : convertToPaise(value as number);
    } else {
      record[key] = isTimestamp(value) ? value.toMillis() : value;
    }
  }
  return record as T;
}
