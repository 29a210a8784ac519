import { nextOnAndroid, nextOnIos } from './fakeTriggers';
import type { RepeatingTrigger } from './fakeTriggers';
import { HOUR, instantOf, MINUTE } from './zoneRules';

export interface PendingRequest {
  identifier: string;
  content: {
    title?: string;
    body?: string;
    sound?: boolean | string;
    vibrate?: number[];
    priority?: string;
    categoryIdentifier?: string;
  };
  channelId?: string;
  repeats?: RepeatingTrigger;
  isAlarmClock?: boolean;
  /** iOS calendar triggers only: the local time, written as if it were UTC. */
  wall?: number;
  /** Android date triggers only: the instant in the library's store. */
  date?: number;
  /** Infinity for one that is listed and will not ring. */
  at: number;
}

export interface Ring {
  id: string;
  at: number;
  title: string;
  body: string;
  sounds: boolean;
  vibrates: boolean;
  priority?: string;
  category?: string;
}

export const IOS_PENDING_LIMIT = 64;
const ANDROID_ALARM_LIMIT = 500;
const ANDROID_SHOWN_LIMIT = 50;
/** In Doze, Android wakes for an app's ordinary exact alarms only this often. */
const DOZE_SPACING = 9 * MINUTE;
/** As in the patch of NotificationsService.kt. */
export const WAKE_ID = 'wake';

/** The system's side of expo-notifications: all that outlives the app's process. */
export class FakePhone {
  pending = new Map<string, PendingRequest>();
  /** Oldest first. */
  shown = new Map<string, Ring>();
  channels = new Map();
  categories = new Map();
  /** `blocked` is a refusal that the system will not ask about again. */
  permission: 'unasked' | 'allowed' | 'refused' | 'blocked' | 'switchedOff' = 'allowed';
  /** What the user answers when asked. */
  willAllow = true;
  questionsShown = 0;
  allowsSound = true;
  allowsExact = true;
  isDozing = false;
  timeStyle: '12-hour' | '24-hour' = '24-hour';
  /** Apple does not say what becomes of a calendar trigger that a zone change jumps over. */
  ringsWhenJumpedOver = false;
  /** Some makers' battery savers stop an app that starts with no screen. */
  runsTasks = true;
  isOn = true;
  isForceStopped = false;
  /** Set by the library while the app is in front. Says how a ring is to be presented. */
  askApp:
    | ((ring: Ring) => Promise<{ shouldShowBanner: boolean; shouldPlaySound: boolean } | undefined>)
    | null = null;
  /** The app's background task, as Android runs it with no response. */
  runTask: () => Promise<unknown> = async () => {};
  private lastDozeWake = -Infinity;

  constructor(
    readonly platform: 'ios' | 'android',
    public epochMs: number,
    public zone: string,
  ) {}

  /** What the app has armed for the user to hear. */
  get alarms() {
    return [...this.pending.values()].filter(({ identifier }) => !identifier.startsWith(WAKE_ID));
  }

  /** As ExpoSchedulingDelegate.kt: one with no time left is deleted. */
  armOnAndroid(request: Omit<PendingRequest, 'at'>) {
    const { identifier, repeats, date } = request;
    const due = repeats ? nextOnAndroid(repeats, this.epochMs, this.zone) : date!;
    this.pending.delete(identifier);
    if (due < this.epochMs) return;
    if (this.pending.size >= ANDROID_ALARM_LIMIT) throw new Error('Too many concurrent alarms');
    // The window of an inexact alarm, at whose end it rings.
    const slack = this.allowsExact ? 0 : Math.min(HOUR, Math.floor((due - this.epochMs) * 0.75));
    this.pending.set(identifier, { ...request, at: due + slack });
  }

  repeatOnIos(request: Omit<PendingRequest, 'at'>) {
    const wall = nextOnIos(request.repeats!, this.epochMs, this.zone);
    this.pending.set(request.identifier, { ...request, wall, at: instantOf(wall, this.zone) });
  }

  private isHeldByDoze({ isAlarmClock }: PendingRequest) {
    return this.isDozing && this.platform === 'android' && !(isAlarmClock && this.allowsExact);
  }

  /** Alarms that are due together are delivered together. */
  private deliveryOf(request: PendingRequest) {
    if (!this.isHeldByDoze(request) || request.at <= this.lastDozeWake) return request.at;
    return Math.max(request.at, this.lastDozeWake + DOZE_SPACING);
  }

  private nextDue() {
    let next: PendingRequest | undefined;
    let soonest = Infinity;
    for (const request of this.pending.values()) {
      const at = request.at < soonest ? this.deliveryOf(request) : Infinity;
      if (at < soonest) [next, soonest] = [request, at];
    }
    return { request: next, at: soonest };
  }

  nextRingAt() {
    return this.nextDue().at;
  }

  /** Returns what the user noticed on the way. */
  async passTimeTo(epochMs: number) {
    const rings: Ring[] = [];
    for (let due = this.nextDue(); this.isOn && due.at <= epochMs; due = this.nextDue()) {
      this.epochMs = Math.max(this.epochMs, due.at);
      const ring = await this.fire(due.request!);
      if (ring) rings.push(ring);
    }
    this.epochMs = epochMs;
    return rings;
  }

  private async fire(request: PendingRequest) {
    if (this.isHeldByDoze(request)) this.lastDozeWake = this.epochMs;
    if (request.identifier === WAKE_ID) {
      request.at = Infinity;
      return this.tellApp();
    }
    this.pending.delete(request.identifier);
    if (request.repeats) this[this.platform === 'ios' ? 'repeatOnIos' : 'armOnAndroid'](request);
    const ring = await this.present(this.ringOf(request));
    if (request.identifier.startsWith(WAKE_ID)) await this.tellApp();
    return ring;
  }

  /** As ExpoHandlingDelegate.kt: with no app in front to ask, one with no words is not shown. */
  private async present(ring: Ring) {
    const wish = this.askApp
      ? await this.askApp(ring)
      : { shouldShowBanner: !!(ring.title || ring.body), shouldPlaySound: true };
    if (!wish?.shouldShowBanner || this.permission !== 'allowed') return null;
    this.shown.delete(ring.id);
    if (this.platform === 'android' && this.shown.size >= ANDROID_SHOWN_LIMIT) return null;
    const heard = wish.shouldPlaySound ? ring : { ...ring, sounds: false, vibrates: false };
    this.shown.set(heard.id, heard);
    return heard;
  }

  private ringOf({ identifier, content, channelId }: PendingRequest): Ring {
    const { title = '', body = '', sound = true, vibrate, priority } = content;
    const category = content.categoryIdentifier;
    const ring = { id: identifier, at: this.epochMs, title, body, priority, category };
    if (this.platform === 'ios') return { ...ring, sounds: sound === true, vibrates: !!sound };
    const channel = this.channels.get(channelId);
    const isSilenced = !channel || (!sound && !vibrate);
    return {
      ...ring,
      sounds: !isSilenced && channel.sound !== null,
      vibrates: !isSilenced && channel.enableVibrate,
    };
  }

  /** No broadcast reaches an app that was force-stopped. */
  private async tellApp() {
    if (this.platform === 'android' && this.isOn && this.runsTasks && !this.isForceStopped)
      await this.runTask();
  }

  /** Android broadcasts TIMEZONE_CHANGED. */
  async flyTo(zone: string) {
    this.zone = zone;
    for (const request of [...this.pending.values()]) {
      if (request.wall === undefined) continue;
      const at = instantOf(request.wall, zone);
      const isJumpedOver = at <= this.epochMs;
      if (isJumpedOver && this.ringsWhenJumpedOver) request.at = at;
      else if (request.repeats) this.repeatOnIos(request);
      else request.at = isJumpedOver ? Infinity : at;
    }
    await this.tellApp();
  }

  /** Android broadcasts TIME_SET, and leaves its alarms where they are. */
  async setClock(epochMs: number) {
    this.epochMs = epochMs;
    for (const request of [...this.pending.values()])
      if (this.platform === 'ios' && request.repeats && request.at > epochMs)
        this.repeatOnIos(request);
    await this.tellApp();
  }

  /** Android's settings broadcast TIME_SET for this too. */
  async setTimeStyle(style: FakePhone['timeStyle']) {
    this.timeStyle = style;
    await this.tellApp();
  }

  /** Android drops the alarms and leaves the library's list of them. iOS keeps both. */
  forceStop() {
    if (this.platform === 'ios') return;
    this.isForceStopped = true;
    this.shown.clear();
    this.dropAlarms();
  }

  /** Android also ends the app's process, which is the caller's to do. */
  denyExactAlarms() {
    this.allowsExact = false;
    this.dropAlarms();
  }

  private dropAlarms() {
    for (const request of this.pending.values()) request.at = Infinity;
  }

  switchOff() {
    this.isOn = false;
    if (this.platform === 'android') this.shown.clear();
  }

  /** Rings whose time has passed are dropped. A force-stopped app is not told of the boot. */
  async switchOn() {
    this.isOn = true;
    if (this.isForceStopped) return;
    for (const request of [...this.pending.values()]) {
      if (this.platform === 'android') this.armOnAndroid(request);
      else if (request.repeats) this.repeatOnIos(request);
      else if (request.at <= this.epochMs) this.pending.delete(request.identifier);
    }
    await this.tellApp();
  }
}
