import { AppState } from 'react-native';
import { keepOutOfSystemBackup } from '@/device/privacy/systemBackup';
import { MINUTE_MS } from '@/domain/time/localDate';
import { sweepStrayFiles } from '@/services/attachments/staging';
import { resumeEdit } from '@/services/tasks/interruptedEdit';
import { core, outbox, picker } from '@/services/wiring';
import { watchAwayCount } from './away';
import { refreshPhoneDateOrder } from './dateOrder';
import { watchHolidays } from './holidays';
import { refreshNow, useNow } from './now';
import { watchReminders } from './reminders';
import { requestScreen } from './screenRequests';
import { loadSettings } from './settings';
import { attempt, showToast } from './toasts';

/** More than two clocks drift apart in a minute. */
const CLOCK_SET_MS = 2000;

/** The time of day against a clock that nobody can set. */
const clockLead = (): number => core.clock.now().epochMs - performance.now();

let knownLead = clockLead();

/** Since this was last asked. */
function wasClockSet(): boolean {
  const before = knownLead;
  knownLead = clockLead();
  return Math.abs(knownLead - before) > CLOCK_SET_MS;
}

function cameToFront(): void {
  knownLead = clockLead();
  refreshNow();
  refreshPhoneDateOrder();
  void core.reminders.cameToFront();
}

function minutePassed(): void {
  const before = useNow.getState();
  refreshNow();
  const now = useNow.getState();
  const hasClockMoved = wasClockSet() || now.zone !== before.zone || now.date !== before.date;
  const isReworded = now.timeStyle !== before.timeStyle;
  if (hasClockMoved || isReworded || core.reminders.health().failure) void core.reminders.sync();
}

function everyMinute(action: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function wait(): void {
    timer = setTimeout(
      () => {
        wait();
        action();
      },
      MINUTE_MS - (core.clock.now().epochMs % MINUTE_MS),
    );
  }
  wait();
  return () => clearTimeout(timer);
}

/** In this order, because the files of an interrupted edit are among what the last run left. */
async function resumeAndTidy(): Promise<void> {
  const resumed = await resumeEdit(core, picker);
  if (resumed) {
    requestScreen({ name: 'TaskEditor', params: { resumed: resumed.edit } });
    if (resumed.problems[0]) showToast(resumed.problems[0]);
  }
  await outbox.clear();
  await sweepStrayFiles(
    core,
    resumed?.edit.draft.attachments.map(({ localPath }) => localPath),
  );
}

/** Keeps the stores and the reminders in step with the clock and the app's comings and goings. */
export function runLifecycle(): () => void {
  const appState = AppState.addEventListener('change', (state) => {
    if (state === 'active') cameToFront();
    else if (state === 'background') core.reminders.leftFront();
  });
  // Before listening, so that a button's sync cannot mark the user present ahead of the list of what came due.
  if (AppState.currentState !== 'background') cameToFront();
  void attempt("Couldn't go back to your edit", resumeAndTidy);
  void attempt("Couldn't keep your data out of iCloud", keepOutOfSystemBackup);
  const stops = [
    () => appState.remove(),
    everyMinute(minutePassed),
    watchReminders(),
    watchAwayCount(),
    watchHolidays(),
    core.changes.subscribe(
      ['settings'],
      () => void attempt("Couldn't read the settings", loadSettings),
    ),
  ];
  return () => stops.forEach((stop) => stop());
}
