import type { Fix } from '@tipahiya/domain/fix';
import type { Point } from '@tipahiya/domain/geometry';
import type { Language } from '@tipahiya/domain/language';
import type { Day } from '@tipahiya/domain/periods';
import type { ComponentType, ReactNode } from 'react';
import type { FirebaseClient } from './firebase/firebaseClient';

export interface DeviceClock {
  /** Epoch milliseconds on the phone's clock, which the user can set to anything. */
  getWallTime(): number;
  /** Milliseconds that never jump, but that stop while the phone is in deep sleep. */
  getMonotonicTime(): number;
}

export interface NotificationText {
  title: string;
  body: string;
}

export type LocationProblem = 'foreground_denied' | 'approximate_only' | 'background_denied' | 'gps_off';

export interface LocationService {
  /** Returns the first obstacle to tracking, without prompting. */
  findProblem(): Promise<LocationProblem | null>;
  /** Shows the system prompts: foreground first, then background. */
  requestPermissions(): Promise<void>;
  requestGps(): Promise<void>;
  isBatteryRestricted(): Promise<boolean>;
  openBatterySettings(): Promise<void>;
  getLastKnownFix(): Promise<Fix | null>;
  getCurrentFix(): Promise<Fix | null>;
  /** `handler` may run with no screen mounted. The runtime stays awake until its promise settles. */
  setFixHandler(handler: (fixes: Fix[]) => Promise<void>): void;
  startTracking(notification: NotificationText): Promise<void>;
  stopTracking(): Promise<void>;
}

export interface Alerts {
  requestPermission(channelName: string): Promise<void>;
  hasPermission(): Promise<boolean>;
  /** Rings and vibrates, replacing the previous ride alert. */
  showRideAlert(text: NotificationText): Promise<void>;
  dismissRideAlert(): Promise<void>;
  speak(text: string, language: Language): void;
  stopSpeaking(): Promise<void>;
  setScreenAwake(isAwake: boolean): Promise<void>;
}

export interface SystemApps {
  dialNumber(phone: string): Promise<void>;
  openSettings(): Promise<void>;
  openDirections(destination: Point): Promise<void>;
  shareText(message: string): Promise<void>;
}

export interface CrashReporter {
  reportError(error: unknown, context: string): void;
}

/** A message carries no data: it only tells the app to look for offers in Firestore. */
export interface PushChannel {
  register(): Promise<void>;
  /** Returns a function that removes `handler`. */
  onMessage(handler: () => void): () => void;
  unregister(): Promise<void>;
}

export type MapCamera = 'north_up' | 'heading_up' | 'free' | 'snapshot';

export interface MapViewProps {
  /** `snapshot` fits `line` and both places, with gestures off; `free` leaves the camera to the user. */
  camera: MapCamera;
  vehicle: (Point & { heading: number }) | null;
  pickup: Point | null;
  drop: Point | null;
  line: { points: Point[]; isDashed: boolean } | null;
  /** The heights covered by panels, which the camera keeps clear of. */
  insets: { top: number; bottom: number };
  isDark: boolean;
  colors: { route: string; land: string; road: string; water: string; label: string };
  onPan?(): void;
}

export interface DatePickerProps {
  day: Day;
  lastDay: Day;
  language: Language;
  /** Wraps a picker that has no dialog of its own. */
  Frame: ComponentType<{ children: ReactNode; onDismiss(): void }>;
  onSelect(day: Day): void;
  onDismiss(): void;
}

export interface AppPorts {
  firebase: FirebaseClient;
  clock: DeviceClock;
  location: LocationService;
  alerts: Alerts;
  systemApps: SystemApps;
  crashReporter: CrashReporter;
  push?: PushChannel;
  MapView: ComponentType<MapViewProps>;
  DatePicker: ComponentType<DatePickerProps>;
}
