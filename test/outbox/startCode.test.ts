import { MINUTE_MS } from '@tipahiya/domain/time';
import { expect, test } from 'vitest';
import { listCollidingCodes, mistypeCode } from '../support/journeys';
import { createPhone } from './offlinePhone';

test('five wrong codes pause the start offline too, across a relaunch', async () => {
  const phone = await createPhone();
  await phone.trips.markArrived();
  for (let count = 0; count < 5; count++) {
    await expect(phone.trips.startTrip(mistypeCode(phone.server.startCode))).rejects.toThrow(
      'wrong_start_code',
    );
  }
  await phone.relaunch();

  await expect(phone.trips.startTrip(phone.server.startCode)).rejects.toThrow('start_code_paused');
  phone.time += MINUTE_MS;
  await expect(phone.trips.startTrip(phone.server.startCode)).resolves.toBeUndefined();
});

test('a corrected start code keeps the time of the first attempt', async () => {
  const phone = await createPhone();
  const startTime = phone.time;
  await phone.trips.markArrived();
  await phone.trips.startTrip(listCollidingCodes(phone.server.startCode)[0]);
  await phone.reconnect();
  phone.time += 20 * MINUTE_MS;

  await phone.trips.startTrip(phone.server.startCode);

  expect((await phone.server.readCommands()).at(-1)).toMatchObject({
    action: { type: 'start' },
    time: startTime,
  });
});
