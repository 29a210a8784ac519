import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '@/components/common/Button';
import { layout } from '@/components/common/layout';
import { Tappable } from '@/components/common/Tappable';
import { Words } from '@/components/common/Words';
import { GAP } from '@/constants/theme';
import type { ReminderResponse } from '@/domain/ports/reminderScheduler';
import { snoozeInWords, snoozeLengths } from '@/domain/reminders/snoozing';
import { answerReminder, closeRing, useReminders } from '@/stores/reminders';
import { useSettings, useTheme } from '@/stores/settings';

/** A browser's notification has no buttons, so the page shows the latest ring with its own. */
export function RingCards(): ReactElement | null {
  const theme = useTheme();
  const ring = useReminders((state) => state.rings.at(-1));
  const snoozeMinutes = useSettings((settings) => settings.snoozeMinutes);
  if (!ring) return null;
  const { alarmId, deliveredAt } = ring;
  const answer = (action: ReminderResponse['action'], minutes?: number) => () =>
    answerReminder({ alarmId, action, minutes, deliveredAt });
  return (
    <View
      role="alert"
      aria-label="Reminder"
      style={[
        layout.card,
        styles.card,
        { backgroundColor: theme.gradient[0], borderColor: theme.solid },
      ]}
    >
      <View style={layout.row}>
        <Tappable look="bare" onPress={answer('open')} style={layout.fill}>
          <Words size="large" numberOfLines={2}>
            {ring.title}
          </Words>
          <Words size="small" tone="secondText">
            {ring.body}
          </Words>
        </Tappable>
        <IconButton
          icon="close"
          look="bare"
          label="Close reminder"
          onPress={() => closeRing(alarmId)}
        />
      </View>
      <View style={layout.row}>
        <Button
          label="Done"
          look="solid"
          size="small"
          onPress={answer('done')}
          style={styles.button}
        />
        {snoozeLengths(snoozeMinutes).map((minutes) => (
          <Button
            key={minutes}
            label={snoozeInWords(minutes)}
            size="small"
            onPress={answer('snooze', minutes)}
            style={styles.button}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { margin: GAP, borderWidth: 1 },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: GAP },
});
