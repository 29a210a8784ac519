import type { ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { FactRow, FieldNote, ValueButton } from '@/components/common/FormRow';
import { Form, Page } from '@/components/common/Page';
import { LoadFailure } from '@/components/common/states';
import { SwitchRow } from '@/components/common/SwitchRow';
import { ReminderBanner } from '@/components/reminders/ReminderBanner';
import { RingAgainRow } from '@/components/reminders/RingAgainRow';
import { systemSettings } from '@/device/systemSettings';
import type { AlarmRecord } from '@/domain/reminders/alarm';
import { minutesInWords } from '@/domain/reminders/reminderWords';
import { onDayAt } from '@/domain/time/dateWords';
import { momentAt } from '@/domain/time/moment';
import { counted } from '@/domain/words';
import { sendTestReminder, TEST_DELAY_SECONDS } from '@/services/reminders/overview';
import type { ReminderOverview } from '@/services/reminders/overview';
import { core } from '@/services/wiring';
import { useNow } from '@/stores/now';
import { useReminderOverview } from '@/stores/reminderOverview';
import { saveSettings, useSettings } from '@/stores/settings';
import { attempt, showToast } from '@/stores/toasts';

const SNOOZE_PRESETS = [5, 10, 15, 20, 30];
const LINKS = [
  { label: 'Notification settings', open: systemSettings.openNotifications },
  { label: 'Alarm settings', open: systemSettings.openAlarms },
  { label: 'Battery settings', open: systemSettings.openBattery },
];

async function sendTest(): Promise<void> {
  if (await attempt("Couldn't send the test", () => sendTestReminder(core))) {
    showToast(`The test rings in ${TEST_DELAY_SECONDS} seconds`);
  }
}

function Armed({
  next,
  standingCount,
  singleCount,
  lastSingle,
  notice,
}: ReminderOverview): ReactElement {
  const now = useNow();
  const when = ({ fireAt }: AlarmRecord): string => onDayAt(momentAt(fireAt, now.zone), now);
  const topUp = (last: AlarmRecord): string =>
    core.scheduler.abilities.canWake
      ? `The app sets the next ones by itself, even when closed. If the phone prevents that, the reminder ${when(last)} will ask you to open it.`
      : `The reminder ${when(last)} will ask you to open the app, which sets the next ones.`;
  return (
    <>
      <FactRow label="Next" value={next ? `${next.title}, ${when(next)}` : 'No reminder is set'} />
      {standingCount > 0 && (
        <FactRow
          label="Repeating"
          value={`${counted(standingCount, 'reminder')} that will never run out`}
        />
      )}
      {lastSingle && (
        <FactRow
          label="Set ahead"
          value={`${counted(singleCount, 'reminder')}, the last ${when(lastSingle)}`}
        />
      )}
      {notice && <FieldNote note={`More follow than can be set at once. ${topUp(notice)}`} />}
    </>
  );
}

export function RemindersScreen(): ReactElement {
  const { snoozeMinutes, usesAlarmClock } = useSettings();
  const { data, failure, retry } = useReminderOverview();

  return (
    <Page title="Reminders">
      <Form>
        <ReminderBanner />
        {failure && <LoadFailure what="your reminders" cause={failure} retry={retry} />}
        {data && <Armed {...data} />}
        <RingAgainRow
          label="Snooze length"
          explanation="A reminder has a button for this length, and one for an hour."
          presets={SNOOZE_PRESETS}
          value={snoozeMinutes}
          inWords={minutesInWords}
          onChange={(minutes) => saveSettings({ snoozeMinutes: minutes })}
        />
        {systemSettings.alarmClockNote ? (
          <SwitchRow
            label="Alarm clock"
            isOn={usesAlarmClock}
            onPress={() => saveSettings({ usesAlarmClock: !usesAlarmClock })}
          />
        ) : null}
        <FieldNote note={systemSettings.alarmClockNote} />
        <FieldNote note={systemSettings.reminderAdvice} />
        {LINKS.map(
          ({ label, open }) =>
            open && (
              <ValueButton
                key={label}
                value={label}
                icon="forward"
                onPress={() => attempt("Couldn't open the settings", open)}
                style={{ flexGrow: 0 }}
              />
            ),
        )}
        <Button label="Send a test reminder" look="solid" onPress={sendTest} />
      </Form>
    </Page>
  );
}
