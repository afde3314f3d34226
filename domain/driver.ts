import type { Driver } from './records';
import { Refusal } from './refusal';

export function assertApproved({ status }: Driver): void {
  if (status === 'suspended') throw new Refusal('suspended');
  if (status !== 'approved') throw new Refusal('not_approved');
}

export interface Rated {
  rating: number;
  ratingCount: number;
}

/** Returns null for someone who has not been rated yet. */
export function getRating({ rating, ratingCount }: Rated): number | null {
  return ratingCount > 0 ? rating : null;
}

export function addRating({ rating, ratingCount }: Rated, stars: number): Rated {
  return { rating: (rating * ratingCount + stars) / (ratingCount + 1), ratingCount: ratingCount + 1 };
}
