import { memo } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { layout } from '@/components/common/layout';
import { Card } from '@/components/common/states';
import { Words } from '@/components/common/Words';
import { Icon } from '@/components/icons/Icon';
import { ringInWords } from '@/domain/tasks/taskWords';
import { useNow } from '@/stores/now';
import type { ScheduleRowProps } from './rowProps';

/** When the task will ring, or why it will not. */
export const RingLine = memo(function RingLine({
  preview,
}: Pick<ScheduleRowProps, 'preview'>): ReactElement {
  const now = useNow();
  return (
    <Card>
      <View style={layout.centredRow}>
        <Icon name="bell" size={14} />
        <Words size="small" aria-live="polite" style={layout.fill}>
          {preview ? ringInWords(preview, now) : 'Put the dates right to see when it rings'}
        </Words>
      </View>
    </Card>
  );
});
