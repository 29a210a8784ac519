import type { FakePhone } from '@/testing/phone/FakePhone';
import { wallOf } from '@/testing/phone/zoneRules';
import { nowOn } from '../model/days';
import { remindersBetween } from '../model/reminders';
import { writeAhead } from '../model/series';
import type { Series } from '../model/series';
import type { Fault, Tally } from './tally';

/** Holds what the user expects, and what went against it. It never looks inside the app. */
export class Judge {
  /** In the manual order. */
  series: Series[] = [];
  defaultStyle = 'both';
  snoozeMinutes = 10;
  usesAlarmClock = true;
  hasFoundFault = false;
  syncedAt: number;
  private syncedIn: string;

  constructor(
    readonly phone: FakePhone,
    readonly tally: Tally,
    private life: string,
  ) {
    this.synced();
  }

  synced() {
    this.syncedAt = this.phone.epochMs;
    this.syncedIn = this.phone.zone;
  }

  get zones() {
    return { here: this.phone.zone, home: this.syncedIn };
  }

  get now() {
    return nowOn(this.phone);
  }

  get whereAndWhen() {
    const { epochMs, zone } = this.phone;
    return `${this.life} ${new Date(wallOf(epochMs, zone)).toISOString().slice(0, 16)} ${zone}`;
  }

  titled = (title: string) => this.series.find((series) => series.title === title);

  looksOf = ({ title, style }: Series) => ({
    title,
    style: style === 'default' ? this.defaultStyle : style,
  });

  /** What may hold an alarm back at present. */
  holdOn(isAlarmClock: boolean) {
    const { platform, allowsExact, isDozing } = this.phone;
    if (!allowsExact) return 'inexact';
    return platform === 'android' && isDozing && !isAlarmClock ? 'doze' : undefined;
  }

  fault(kind: Fault, about: string) {
    this.tally.faults[kind]++;
    // After a fault the app and the judge disagree, so the rest would only repeat it.
    if (!this.hasFoundFault) this.tally.examples.push(`${this.whereAndWhen}: ${kind} ${about}`);
    this.hasFoundFault = true;
  }

  /** A fault unless the two have the same lines, in any order. */
  compare(kind: Fault, where: string, expected: string[], shown: string[]) {
    const surplus = new Map<string, number>();
    for (const line of shown) surplus.set(line, (surplus.get(line) ?? 0) + 1);
    for (const line of expected) surplus.set(line, (surplus.get(line) ?? 0) - 1);
    const differences = [...surplus].flatMap(([line, count]) =>
      count === 0 ? [] : `${count > 0 ? 'shows' : 'lacks'} "${line}"`,
    );
    if (differences.length > 0) this.fault(kind, `${where} ${differences.slice(0, 6).join(', ')}`);
  }

  writeAhead() {
    const { today } = this.now;
    for (const series of this.series) writeAhead(series, today);
  }

  /** Soonest first. */
  remindersBetween = (from: number, to: number, here = this.phone.zone) =>
    this.series
      .flatMap((series) => remindersBetween(series, from, to, { ...this.zones, here }))
      .sort((a, b) => a.at - b.at);
}
