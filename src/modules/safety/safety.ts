import { Refusal } from '@tipahiya/domain/refusal';
import type { DriverCore } from '../runtime/driverCore';

const EMERGENCY_NUMBER = '112';

export function callEmergency({ ports }: DriverCore): Promise<void> {
  return ports.systemApps.dialNumber(EMERGENCY_NUMBER);
}

/** Shares plain text, so it also works by SMS where there is no data connection. */
export async function sharePosition({ ports, position, profile, getText }: DriverCore): Promise<void> {
  const { vehicle } = position.store.getState();
  if (!vehicle) throw new Refusal('location_needed');
  const link = `https://maps.google.com/?q=${vehicle.lat.toFixed(5)},${vehicle.lng.toFixed(5)}`;
  await ports.systemApps.shareText(
    getText().safety.sharedPosition(profile.getState().driver?.vehicleReg ?? '', link),
  );
}
