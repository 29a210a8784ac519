import type * as Notifications from 'expo-notifications';
import { RING_STYLE_NAMES } from '@/domain/reminders/reminderWords';
import { RING_STYLES } from '@/domain/tasks/task';
import type { RingStyle } from '@/domain/tasks/task';

export type NotificationsLibrary = typeof Notifications;

export const VIBRATION_PATTERN = [0, 400, 200, 400];

/** Android fixes a channel's sound and vibration for good: a change to them needs a new version. */
export const channelId = (style: RingStyle): string => `reminders-${style}-v1`;

export async function createChannels(library: NotificationsLibrary): Promise<void> {
  for (const style of RING_STYLES) {
    const vibrates = style !== 'sound';
    await library.setNotificationChannelAsync(channelId(style), {
      name: `Reminders: ${RING_STYLE_NAMES[style].toLowerCase()}`,
      importance: library.AndroidImportance.HIGH,
      enableVibrate: vibrates,
      ...(vibrates && { vibrationPattern: VIBRATION_PATTERN }),
      // Leaving `sound` out gives the default sound; null gives none.
      ...(style === 'vibration' && { sound: null }),
    });
  }
}

export async function isAnyChannelMuted(library: NotificationsLibrary): Promise<boolean> {
  const ours = RING_STYLES.map(channelId);
  const channels = await library.getNotificationChannelsAsync();
  return channels.some(
    ({ id, importance }) => ours.includes(id) && importance < library.AndroidImportance.DEFAULT,
  );
}
