import type * as Notifications from 'expo-notifications';
import type { ReminderResponse } from '@/domain/ports/reminderScheduler';
import { snoozeInWords, snoozeLengths } from '@/domain/reminders/snoozing';

export const CATEGORY = 'reminder';

/** A snooze's length is in its id, so it does what it says after the setting has changed. */
export function buttonsFor(
  snoozeMinutes: number,
  opensAppToForeground: boolean,
): Notifications.NotificationAction[] {
  const options = { opensAppToForeground };
  return [
    { identifier: 'done', buttonTitle: 'Done', options },
    ...snoozeLengths(snoozeMinutes).map((minutes) => ({
      identifier: `snooze-${minutes}`,
      buttonTitle: snoozeInWords(minutes),
      options,
    })),
  ];
}

/** Uses the identifier alone, because a background task gets the content in a raw form. */
export function toReminderResponse(response: Notifications.NotificationResponse): ReminderResponse {
  const { actionIdentifier, notification } = response;
  const [button, minutes] = actionIdentifier.split('-');
  return {
    alarmId: notification.request.identifier,
    action: button === 'done' || button === 'snooze' ? button : 'open',
    ...(minutes && { minutes: Number(minutes) }),
    deliveredAt: notification.date,
  };
}
