import { createContext, use } from 'react';
import { CATALOGUES, type Catalogue } from './catalogues';

export const TextContext = createContext(CATALOGUES.en);

export function useText(): Catalogue {
  return use(TextContext);
}
