import { AppState } from 'react-native';
import { keepOutOfSystemBackup } from '@/device/privacy/systemBackup';
import { MINUTE_MS } from '@/domain/time/localDate';
import { watchHolidays } from './holidays';
import { sweepStrayFiles } from '@/services/attachments/staging';
import { core, outbox } from '@/services/wiring';
import { refreshNow, useNow } from './now';
import { watchReminders } from './reminders';
import { loadSettings } from './settings';
import { attempt } from './toasts';

function cameToFront(): void {
  refreshNow();
  void core.reminders.opened();
}

function minutePassed(): void {
  const before = useNow.getState();
  refreshNow();
  const now = useNow.getState();
  const hasClockMoved = now.zone !== before.zone || now.date !== before.date;
  if (hasClockMoved || core.reminders.health().hasFailed) void core.reminders.sync();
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

/** Keeps the stores and the reminders in step with the clock and the app's comings and goings. */
export function runLifecycle(): () => void {
  const appState = AppState.addEventListener('change', (state) => {
    if (state === 'active') cameToFront();
    else if (state === 'background') core.reminders.closed();
  });
  // Before listening, so that a button's sync cannot mark the user present ahead of the missed list.
  if (AppState.currentState !== 'background') cameToFront();
  void outbox.clear();
  void sweepStrayFiles(core);
  void attempt("Couldn't keep your data out of iCloud", keepOutOfSystemBackup);
  const stops = [
    () => appState.remove(),
    everyMinute(minutePassed),
    watchReminders(),
    watchHolidays(),
    core.changes.subscribe(
      ['settings'],
      () => void attempt("Couldn't read the settings", loadSettings),
    ),
  ];
  return () => stops.forEach((stop) => stop());
}
