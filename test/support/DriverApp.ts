import { expect } from '@playwright/test';
import { APP_URL, PORTS } from '../../dev/addresses';
import { SAMPLE_LICENCE_PATH } from '../../dev/server/inProcessServer';
import { CATALOGUES } from '../../src/shared/i18n/catalogues';
import { readLatestSms } from './backend';
import { PICKUP, ROAD_TO_DROP } from './journeys';

export const BACKEND_URL_PATTERN = new RegExp(`:(${PORTS.auth}|${PORTS.firestore}|${PORTS.functions})/`);
const SPEED_FACTOR = 400;

/** Operates the app through its screens, and the phone through the simulator. */
export class DriverApp {
  constructor(page, language = 'en') {
    this.page = page;
    this.text = CATALOGUES[language];
  }

  findText(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true }).last();
  }

  findButton(name) {
    return this.page.getByRole('button', { name, exact: true }).last();
  }

  findField(name) {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  /** Finds a labelled figure or receipt row. */
  findValue(label, value) {
    return this.page.getByRole('group', { name: `${label}: ${value}`, exact: true });
  }

  findSwitch() {
    return this.page.getByRole('switch', { name: this.text.home.toggle });
  }

  findOffer() {
    return this.page.getByRole('dialog', { name: this.text.offer.title });
  }

  tap(name) {
    return this.findButton(name).click();
  }

  /** Taps a menu row, whose name also holds its value. */
  tapRow(title) {
    return this.page
      .getByRole('button')
      .filter({ has: this.page.getByText(title, { exact: true }) })
      .last()
      .click();
  }

  async open() {
    await this.page.goto(`${APP_URL}/?phone`);
  }

  async relaunch() {
    await this.page.reload();
  }

  /** Relaunches at `position`, as if the phone had killed the app `durationMs` ago. */
  async relaunchAt(position, durationMs) {
    await this.page.evaluate(
      ([position, durationMs]) => {
        window.simulator.activity.setState({ isTracking: false });
        window.simulator.device.setState(({ fixTime }) => ({ position, fixTime: fixTime + durationMs }));
      },
      [position, durationMs],
    );
    await this.relaunch();
  }

  setDevice(change) {
    return this.page.evaluate(state => window.simulator.device.setState(state), change);
  }

  readActivity() {
    return this.page.evaluate(() => window.simulator.activity.getState());
  }

  /** Returns what the phone has said, rung or opened, oldest first. */
  async readOutputs(kind) {
    const { outputs } = await this.readActivity();
    return outputs
      .filter(output => output.kind === kind)
      .map(({ text }) => text)
      .reverse();
  }

  drivePath(path, speedFactor = SPEED_FACTOR) {
    return this.page.evaluate(args => window.simulator.drivePath(...args), [path, speedFactor]);
  }

  async requestCode(phone) {
    await this.findField(this.text.signIn.phone).fill(phone);
    await this.tap(this.text.signIn.sendCode);
    await this.findField(this.text.signIn.code).waitFor();
  }

  async signIn(phone) {
    await this.open();
    await this.requestCode(phone);
    await this.findField(this.text.signIn.code).fill((await readLatestSms(phone)).code);
    await this.findField(this.text.signIn.code).waitFor({ state: 'hidden' });
  }

  async fillProfile({ name = 'Test Driver', vehicleReg = 'DL1ER1234', wallet = '9876543210' } = {}) {
    const { profile } = this.text;
    await this.findField(profile.name).fill(name);
    await this.findField(profile.registration).fill(vehicleReg);
    await this.findField(profile.wallet).fill(wallet);
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.tap(profile.choosePhoto),
    ]);
    await chooser.setFiles(SAMPLE_LICENCE_PATH);
    await this.page.getByRole('img', { name: profile.licence }).waitFor();
  }

  async tryGoingOnline() {
    await this.findSwitch().click();
    await this.tap(this.text.access.explainConfirm);
  }

  async goOnline() {
    await this.tryGoingOnline();
    await expect(this.findText(this.text.home.statuses.online.title)).toBeVisible();
  }

  async acceptOffer() {
    await this.tap(this.text.offer.accept);
    await this.findButton(this.text.trip.arrived).waitFor();
  }

  async arriveAtPickup() {
    await this.drivePath([PICKUP]);
    await this.tap(this.text.trip.arrived);
    await this.findField(this.text.trip.startTitle).waitFor();
  }

  enterStartCode(code) {
    return this.findField(this.text.trip.startTitle).fill(code);
  }

  /** From the offer to the In Trip screen. */
  async startRide(ride) {
    await this.acceptOffer();
    await this.arriveAtPickup();
    await this.enterStartCode(await ride.readStartCode());
    await this.findButton(this.text.trip.endTrip).waitFor();
  }

  /** From the pickup to the Trip Complete screen. */
  async driveAndEnd() {
    await this.findButton(this.text.trip.endTrip).waitFor();
    await this.drivePath(ROAD_TO_DROP);
    await this.tap(this.text.trip.endTrip);
    await this.findText(this.text.payment.title).waitFor();
  }
}
