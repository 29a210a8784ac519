import { memo } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { layout } from '@/components/common/layout';
import { Card } from '@/components/common/states';
import { Words } from '@/components/common/Words';
import { Icon } from '@/components/icons/Icon';
import { SILENCED_IN_WORDS } from '@/domain/reminders/reminderWords';
import { ringOutlook } from '@/domain/reminders/ringOutlook';
import { useNow } from '@/stores/now';
import { isSilenced, openNotificationSettings, useReminderHealth } from '@/stores/reminderHealth';
import type { ScheduleRowProps } from './rowProps';

/** When the task will ring, or why it will not. */
export const RingLine = memo(function RingLine({
  preview,
}: Pick<ScheduleRowProps, 'preview'>): ReactElement {
  const now = useNow();
  const outlook = preview && ringOutlook(preview, now);
  const isBlocked = useReminderHealth(isSilenced) && !!outlook?.promisesRing;
  const words = outlook?.words ?? 'Put the dates right to see when it rings';
  return (
    <Card>
      <View style={layout.centredRow}>
        {!isBlocked && <Icon name="bell" size={14} />}
        <Words
          size="small"
          tone={isBlocked ? 'error' : 'text'}
          aria-live="polite"
          style={layout.fill}
        >
          {isBlocked ? SILENCED_IN_WORDS : words}
        </Words>
        {isBlocked && (
          <Button label="Open settings" size="small" onPress={openNotificationSettings} />
        )}
      </View>
    </Card>
  );
});
