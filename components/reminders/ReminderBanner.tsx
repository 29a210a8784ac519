import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { layout } from '@/components/common/layout';
import { Words } from '@/components/common/Words';
import { GAP } from '@/constants/theme';
import type { ReminderHealth } from '@/services/reminders/reminderSync';
import { core } from '@/services/wiring';
import {
  openExactAlarmSetting,
  openNotificationSettings,
  useReminderHealth,
} from '@/stores/reminderHealth';
import { useReminderOverview } from '@/stores/reminderOverview';
import { useTheme } from '@/stores/settings';

type Trouble = [message: string, remedy: string, onPress: () => unknown];

function troubleOf(health: ReminderHealth, hasReminders: boolean): Trouble | null {
  const { permission, allowsExact, failure } = health;
  if (permission === 'denied')
    return [
      "Notifications are off, so reminders can't ring.",
      'Open settings',
      openNotificationSettings,
    ];
  // Reminders that came by import or restore, with no save to prompt the question.
  if (permission === 'undetermined' && (hasReminders || failure)) {
    return [
      'Reminders need your permission to ring.',
      'Allow',
      () => core.reminders.askPermissionOnce(),
    ];
  }
  if (failure) return [failure, 'Try again', () => core.reminders.sync()];
  if (!allowsExact)
    return [
      'Exact alarms are off, so reminders can be up to an hour late.',
      'Open settings',
      openExactAlarmSetting,
    ];
  if (permission === 'muted')
    return [
      'Reminders are muted, so you may miss them.',
      'Open settings',
      openNotificationSettings,
    ];
  return null;
}

/** Shows only when something stands between a reminder and the user. */
export function ReminderBanner(): ReactElement | null {
  const theme = useTheme();
  const health = useReminderHealth();
  const hasReminders = !!useReminderOverview().data?.next;
  const trouble = health && troubleOf(health, hasReminders);
  if (!trouble) return null;
  const [message, remedy, onPress] = trouble;
  return (
    <View role="alert" style={[layout.card, styles.banner, { borderColor: theme.error }]}>
      <Words size="small" tone="error" style={styles.message}>
        {message}
      </Words>
      <Button label={remedy} size="small" onPress={onPress} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    borderWidth: 1,
    marginBottom: GAP,
  },
  message: { flexGrow: 1, flexBasis: 150 },
});
