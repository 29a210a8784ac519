import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { ReminderScheduler } from '@/domain/ports/reminderScheduler';
import { createPhoneScheduler } from './phoneScheduler';

export const scheduler: ReminderScheduler = createPhoneScheduler({
  platform: Platform.OS === 'ios' ? 'ios' : 'android',
  library: Notifications,
});
