import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '@/components/common/Button';
import { layout } from '@/components/common/layout';
import { Tappable } from '@/components/common/Tappable';
import { Words } from '@/components/common/Words';
import { GAP } from '@/constants/theme';
import type { ReminderResponse } from '@/domain/ports/reminderScheduler';
import { answerReminder, closeRing, useReminders } from '@/stores/reminders';
import { useTheme } from '@/stores/settings';

/** A browser's notification has no buttons, so the page shows the latest ring with its own. */
export function RingCards(): ReactElement | null {
  const theme = useTheme();
  const ring = useReminders((state) => state.rings.at(-1));
  if (!ring) return null;
  const { alarmId, deliveredAt } = ring;
  const answer = (action: ReminderResponse['action']) => () =>
    answerReminder({ alarmId, action, deliveredAt });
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
      <Tappable look="bare" onPress={answer('open')}>
        <Words size="large" numberOfLines={2}>
          {ring.title}
        </Words>
        <Words size="small" tone="secondText">
          {ring.body}
        </Words>
      </Tappable>
      <View style={layout.row}>
        <Button label="Done" look="solid" onPress={answer('done')} style={layout.fill} />
        <Button label="Snooze" onPress={answer('snooze')} style={layout.fill} />
        <IconButton icon="close" label="Close reminder" onPress={() => closeRing(alarmId)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ card: { margin: GAP, borderWidth: 1 } });
