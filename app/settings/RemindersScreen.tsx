import type { ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { FactRow, FieldNote, ValueButton } from '@/components/common/FormRow';
import { Form, Page } from '@/components/common/Page';
import { LoadFailure } from '@/components/common/states';
import { ReminderBanner } from '@/components/reminders/ReminderBanner';
import { systemSettings } from '@/device/systemSettings';
import type { AlarmRecord } from '@/domain/reminders/alarm';
import { onDayAt } from '@/domain/time/dateWords';
import { momentAt } from '@/domain/time/moment';
import { counted } from '@/domain/words';
import { sendTestReminder, TEST_DELAY_SECONDS } from '@/services/reminders/overview';
import { core } from '@/services/wiring';
import { useNow } from '@/stores/now';
import { useReminderOverview } from '@/stores/reminderOverview';
import { attempt, showToast } from '@/stores/toasts';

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

export function RemindersScreen(): ReactElement {
  const now = useNow();
  const { data, failure, retry } = useReminderOverview();
  const when = ({ fireAt }: AlarmRecord): string => onDayAt(momentAt(fireAt, now.zone), now.date);

  return (
    <Page title="Reminders">
      <Form>
        <ReminderBanner />
        {failure && <LoadFailure what="your reminders" cause={failure} retry={retry} />}
        {data && (
          <FactRow
            label="Next"
            value={data.next ? `${data.next.title}, ${when(data.next)}` : 'No reminder is set'}
          />
        )}
        {data?.furthest && (
          <FactRow
            label="Set ahead"
            value={`${counted(data.count, 'reminder')}, the last ${when(data.furthest)}`}
          />
        )}
        {data?.notice && (
          <FieldNote
            note={`More follow than can be set at once. The reminder ${when(data.notice)} will ask you to open the app, which sets the next ones.`}
          />
        )}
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
