import { formatRupees } from '@tipahiya/domain/money';
import { PAYMENT_METHODS } from '@tipahiya/domain/records';
import { requireRecord } from '@tipahiya/functions/database';
import { setRiderBlocked } from '@tipahiya/functions/rider/riders';
import {
  bookTrip,
  completeFromTrack,
  dismissReview,
  listTripsToReview,
  readTripCommands,
  REVIEW_KINDS,
  voidTrip,
  type ReviewKind,
} from '@tipahiya/functions/trips/review';
import { Argument, Option, type Command } from 'commander';
import * as v from 'valibot';
import { createArgumentParser, createNoteOption, parseId, resolveUserId } from '../arguments';
import { formatTime, type CommandEnvironment } from '../environment';

const parseKilometres = createArgumentParser(
  v.pipe(v.string(), v.decimal(), v.transform(Number), v.minValue(0), v.maxValue(200)),
  'a number from 0 to 200',
);

export function addTripCommands(program: Command, { connect, print, printTable }: CommandEnvironment): void {
  async function listTrips(kind: ReviewKind | undefined): Promise<void> {
    const rows = (await listTripsToReview(connect()))
      .filter(({ kinds }) => !kind || kinds.includes(kind))
      .map(({ trip, kinds }) => ({
        id: trip.id,
        accepted: formatTime(trip.createdAt),
        review: kinds.join(', '),
        fare: formatRupees(trip.farePaise),
        details: [...trip.flags, ...trip.problemReports.map(({ topic, note }) => `${topic}: ${note}`)].join(
          '; ',
        ),
      }));
    printTable(rows, 'No trip needs review.');
  }

  async function showTrip(tripId: string): Promise<void> {
    const context = connect();
    const trip = requireRecord(await context.db.trips.doc(tripId).get());
    const { riderId } = requireRecord(await context.db.rideViews.doc(tripId).get());
    const commands = await readTripCommands(context, tripId);
    const tracked = completeFromTrack(trip, commands, context.clock.now());
    const {
      driverId,
      state,
      cancelReason,
      paymentMethod,
      paymentState,
      estDistanceKm,
      flags,
      problemReports,
    } = trip;
    const details = {
      driverId,
      riderId,
      state,
      cancelReason,
      paymentMethod,
      paymentState,
      estDistanceKm,
      flags,
      problemReports,
      pickup: trip.pickup.address,
      drop: trip.drop.address,
      bookedFare: formatRupees(trip.farePaise),
      track: {
        distanceKm: tracked.distanceKm,
        fare: formatRupees(tracked.farePaise),
        polyline: tracked.routePolyline,
      },
      actions: commands
        .filter(({ action }) => action.type !== 'fixes')
        .map(({ time, action }) => `${formatTime(time)} ${action.type}`),
    };
    print(JSON.stringify(details, null, 2));
  }

  program.commandsGroup('Trips and riders:');
  program
    .command('trips')
    .addArgument(new Argument('[kind]').choices(REVIEW_KINDS))
    .description(`list trips that need review: ${REVIEW_KINDS.join(', ')}`)
    .action(listTrips);
  program
    .command('trip')
    .argument('<trip>', 'trip id', parseId)
    .description('show a trip and what its track measures')
    .action(showTrip);
  program
    .command('book')
    .argument('<trip>', 'trip id', parseId)
    .description('book a trip, and close its review')
    .addOption(
      new Option('--paid-by <method>', 'cash takes the commission; online credits the net').choices(
        PAYMENT_METHODS,
      ),
    )
    .option('--km <distance>', 'use this distance in place of the track’s', parseKilometres)
    .addOption(createNoteOption('the reason'))
    .action(async (tripId: string, { paidBy, km, note }) => {
      const trip = await bookTrip(connect(), tripId, { paidBy, distanceKm: km, note });
      print(`Booked ${trip.distanceKm} km for ${formatRupees(trip.farePaise)}.`);
    });
  program
    .command('void')
    .argument('<trip>', 'trip id', parseId)
    .description('cancel a trip and reverse its money')
    .addOption(createNoteOption('the reason'))
    .action((tripId, { note }) => voidTrip(connect(), tripId, note).then(() => print('Voided.')));
  program
    .command('dismiss')
    .argument('<trip>', 'trip id', parseId)
    .description('close a flag or report, leaving the trip as it is')
    .addOption(createNoteOption('the reason'))
    .action((tripId, { note }) => dismissReview(connect(), tripId, note).then(() => print('Dismissed.')));
  program
    .command('block-rider <rider>')
    .description('refuse a rider’s requests; <rider> is an id or a phone number')
    .option('--undo', 'lift the block')
    .addOption(createNoteOption('the reason'))
    .action(async (rider: string, { undo, note }) => {
      const context = connect();
      const { uid } = await context.auth.getUser(await resolveUserId(context, rider));
      await setRiderBlocked(context, uid, !undo, note);
      print(undo ? 'Unblocked.' : 'Blocked.');
    });
}
