import { getDayStartTime, getIndiaDay, shiftDay } from '@tipahiya/domain/periods';
import { HOUR_MS, MINUTE_MS } from '@tipahiya/domain/time';
import { MIN_WITHDRAWAL_PAISE } from '@tipahiya/domain/withdrawal';
import { requireRecord } from '@tipahiya/functions/database';
import { hideExpiredRiderDetails } from '@tipahiya/functions/privacy/hideRiderDetails';
import { settleTransfer } from '@tipahiya/functions/wallet/transfers';
import { getPayoutId } from '@tipahiya/functions/wallet/withdrawals';
import { randomUUID } from 'node:crypto';
import { createInProcessServer, type InProcessServer, type User } from '../server/inProcessServer';
import { PLACES } from '../town/town';
import { bookPastTrip } from './pastTrips';
import { createRandom, type Random } from './random';
import { TEST_LOGINS } from './testLogins';

const HISTORY_DAYS = 60;

async function bookWorkingDay(
  server: InProcessServer,
  driverId: string,
  dayStart: number,
  random: Random,
): Promise<void> {
  const places = Object.values(PLACES);
  const shiftEnd = Math.min(Date.now(), dayStart + random.drawInteger(15, 20) * HOUR_MS);
  let endedAt = dayStart + random.drawInteger(7 * 60, 9 * 60) * MINUTE_MS;
  while (endedAt < shiftEnd) {
    const pickup = random.drawItem(places);
    const drop = random.drawItem(places.filter(place => place !== pickup));
    const paymentMethod = random.drawBoolean(0.35) ? 'online' : 'cash';
    await bookPastTrip(server, {
      driverId,
      pickup,
      drop,
      paymentMethod,
      endedAt,
      isNoShow: random.drawBoolean(0.04),
    });
    endedAt += random.drawInteger(25, 70) * MINUTE_MS;
  }
}

async function withdrawHundreds({ db }: InProcessServer, driver: User, time: number): Promise<void> {
  const { balancePaise } = requireRecord(await db.wallets.doc(driver.id).get());
  const amountPaise = balancePaise - (balancePaise % MIN_WITHDRAWAL_PAISE);
  if (amountPaise < MIN_WITHDRAWAL_PAISE) return;
  const pastServer = createInProcessServer({ clock: { now: () => time } });
  const withdrawalId = randomUUID();
  await pastServer.callAs(driver, 'requestWithdrawal', { withdrawalId, amountPaise });
  await settleTransfer(pastServer, {
    id: getPayoutId(driver.id, withdrawalId),
    state: 'succeeded',
    amountPaise,
  });
}

export async function seedEmulators(): Promise<void> {
  const server = createInProcessServer();
  await server.createDriver(TEST_LOGINS.fresh);
  await server.createDriver(TEST_LOGINS.pending);
  const driver = await server.createDriver(TEST_LOGINS.experienced);

  const random = createRandom(1);
  for (let daysAgo = HISTORY_DAYS; daysAgo >= 0; daysAgo--) {
    const dayStart = getDayStartTime(shiftDay(getIndiaDay(Date.now()), -daysAgo));
    const isRestDay = daysAgo % 7 === 4;
    if (isRestDay) await withdrawHundreds(server, driver, dayStart + 11 * HOUR_MS);
    else await bookWorkingDay(server, driver.id, dayStart, random);
  }
  await hideExpiredRiderDetails(server);
}
