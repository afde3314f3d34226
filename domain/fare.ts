export const BASE_FARE_PAISE = 2000;
export const INCLUDED_METERS = 1000;
const METERS_PER_RUPEE = 100;
const COMMISSION_PERCENT = 10;

export interface Fare {
  farePaise: number;
  commissionPaise: number;
  netPaise: number;
}

export function calculateFare(distanceMeters: number): Fare {
  const distanceRupees = Math.round(Math.max(0, distanceMeters - INCLUDED_METERS) / METERS_PER_RUPEE);
  const farePaise = BASE_FARE_PAISE + distanceRupees * 100;
  const commissionPaise = (farePaise * COMMISSION_PERCENT) / 100;
  return { farePaise, commissionPaise, netPaise: farePaise - commissionPaise };
}
