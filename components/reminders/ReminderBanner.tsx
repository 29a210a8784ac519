import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { layout } from '@/components/common/layout';
import { Words } from '@/components/common/Words';
import { GAP } from '@/constants/theme';
import { systemSettings } from '@/device/systemSettings';
import type { ReminderHealth } from '@/services/reminders/reminderSync';
import { core } from '@/services/wiring';
import { useReminderOverview } from '@/stores/reminderOverview';
import { useReminders } from '@/stores/reminders';
import { useTheme } from '@/stores/settings';
import { attempt } from '@/stores/toasts';

type Trouble = [message: string, remedy: string, onPress: () => unknown];

const openSettings = (): Promise<boolean> =>
  attempt("Couldn't open the settings", systemSettings.openNotifications);

function troubleOf({ permission, failure }: ReminderHealth, hasReminders: boolean): Trouble | null {
  if (permission === 'denied')
    return ["Notifications are off, so reminders can't ring.", 'Open settings', openSettings];
  // Reminders that came by import or restore, with no save to prompt the question.
  if (permission === 'undetermined' && (hasReminders || failure)) {
    return [
      'Reminders need your permission to ring.',
      'Allow',
      () => core.reminders.askPermissionOnce(),
    ];
  }
  if (failure) return [failure, 'Try again', () => core.reminders.sync()];
  if (permission === 'muted')
    return ['Reminders are muted, so you may miss them.', 'Open settings', openSettings];
  return null;
}

/** Shows only when something stands between a reminder and the user. */
export function ReminderBanner(): ReactElement | null {
  const theme = useTheme();
  const health = useReminders((state) => state.health);
  const hasReminders = !!useReminderOverview().data?.count;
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
