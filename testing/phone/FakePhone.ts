import { instantOf } from './zoneRules';

export interface PendingRequest {
  identifier: string;
  content: {
    title: string;
    body: string;
    sound?: boolean | string;
    vibrate?: number[];
    categoryIdentifier?: string;
  };
  channelId?: string;
  /** iOS calendar triggers only: the local time, written as if it were UTC. */
  wall?: number;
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
  category?: string;
}

export const IOS_PENDING_LIMIT = 64;
export const ANDROID_ALARM_LIMIT = 500;

/** The system's side of expo-notifications: all that outlives the app's process. */
export class FakePhone {
  pending = new Map<string, PendingRequest>();
  shown = new Map<string, Ring>();
  channels = new Map();
  categories = new Map();
  /** `blocked` is a refusal that the system will not ask about again. */
  permission: 'unasked' | 'allowed' | 'refused' | 'blocked' | 'switchedOff' = 'allowed';
  /** What the user answers when asked. */
  willAllow = true;
  questionsShown = 0;
  allowsSound = true;
  /** Apple does not say what becomes of a calendar trigger that a zone change jumps over. */
  ringsWhenJumpedOver = false;
  isOn = true;
  isForceStopped = false;
  /** Set by the library while the app is in front. Says how a ring is to be presented. */
  askApp:
    | ((ring: Ring) => Promise<{ shouldShowBanner: boolean; shouldPlaySound: boolean } | undefined>)
    | null = null;

  constructor(
    readonly platform: 'ios' | 'android',
    public epochMs: number,
    public zone: string,
  ) {}

  nextRingAt() {
    let soonest = Infinity;
    for (const { at } of this.pending.values()) if (at < soonest) soonest = at;
    return soonest;
  }

  /** Returns what the user noticed on the way. */
  async passTimeTo(epochMs: number) {
    const due = this.isOn ? [...this.pending.values()].filter(({ at }) => at <= epochMs) : [];
    const rings: Ring[] = [];
    for (const request of due.sort((a, b) => a.at - b.at)) {
      this.epochMs = Math.max(this.epochMs, request.at);
      this.pending.delete(request.identifier);
      let ring = this.present(request);
      if (this.askApp) {
        const wish = await this.askApp(ring);
        if (!wish?.shouldShowBanner) continue;
        if (!wish.shouldPlaySound) ring = { ...ring, sounds: false, vibrates: false };
      }
      if (this.permission !== 'allowed') continue;
      this.shown.set(ring.id, ring);
      rings.push(ring);
    }
    this.epochMs = epochMs;
    return rings;
  }

  private present({ identifier, content, channelId }: PendingRequest): Ring {
    const { title, body, sound = true, vibrate, categoryIdentifier: category } = content;
    const ring = { id: identifier, at: this.epochMs, title, body, category };
    if (this.platform === 'ios') return { ...ring, sounds: sound === true, vibrates: !!sound };
    const channel = this.channels.get(channelId);
    const isSilenced = !channel || (!sound && !vibrate);
    return {
      ...ring,
      sounds: !isSilenced && channel.sound !== null,
      vibrates: !isSilenced && channel.enableVibrate,
    };
  }

  flyTo(zone: string) {
    this.zone = zone;
    for (const request of this.pending.values()) {
      if (request.wall === undefined) continue;
      const at = instantOf(request.wall, zone);
      request.at = at > this.epochMs || this.ringsWhenJumpedOver ? at : Infinity;
    }
  }

  /** Android drops the alarms and leaves the library's list of them. iOS keeps both. */
  forceStop() {
    if (this.platform === 'ios') return;
    this.isForceStopped = true;
    this.shown.clear();
    for (const request of this.pending.values()) request.at = Infinity;
  }

  switchOff() {
    this.isOn = false;
    if (this.platform === 'android') this.shown.clear();
  }

  /** Alarms whose time has passed are dropped. A force-stopped app is not told of the boot. */
  switchOn() {
    this.isOn = true;
    for (const { identifier, at } of this.pending.values()) {
      if (at <= this.epochMs) this.pending.delete(identifier);
    }
  }
}
