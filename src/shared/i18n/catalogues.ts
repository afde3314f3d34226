import type { Language } from '@tipahiya/domain/language';
import { bn } from './bn';
import { en } from './en';
import { hi } from './hi';

/** English defines the shape, so a missing translation is a type error. */
export type Catalogue = typeof en;

export const CATALOGUES: Record<Language, Catalogue> = { en, hi, bn };
