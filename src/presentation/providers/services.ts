import { createContext, use } from 'react';
import type { AppServices } from '../../modules/runtime/appServices';
import type { DriverServices } from '../../modules/runtime/driverServices';

export const AppContext = createContext<AppServices | null>(null);
export const DriverContext = createContext<DriverServices | null>(null);

export function useAppServices(): AppServices {
  const services = use(AppContext);
  if (!services) throw new Error('useAppServices was called outside AppContext.');
  return services;
}

export function useDriverServices(): DriverServices {
  const services = use(DriverContext);
  if (!services) throw new Error('useDriverServices was called outside DriverContext.');
  return services;
}
