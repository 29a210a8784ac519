import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { FieldNote } from '@/components/common/FormRow';
import { layout } from '@/components/common/layout';
import { Segments } from '@/components/common/Segments';
import { Card, SectionHeading } from '@/components/common/states';
import { Words } from '@/components/common/Words';
import { quoted } from '@/domain/import/contents';
import type { ImportContents } from '@/domain/import/contents';
import { counted, listed } from '@/domain/words';
import { chooseDateOrder } from '@/stores/importing';
import type { ImportStage } from '@/stores/importing';

const PROBLEMS_PER_PAGE = 100;
const DATE_ORDERS = [
  { value: 'dayFirst', label: 'Day first' },
  { value: 'monthFirst', label: 'Month first' },
] as const;

interface CountsProps {
  fileName: string;
  contents: ImportContents;
  lead?: string;
}

function Counts({ fileName, contents, lead = '' }: CountsProps): ReactElement {
  const { tasks, notes, unusedColumns = [] } = contents;
  const counts = `${lead}${counted(notes.length, 'note')}, ${counted(tasks.length, 'task')}`;
  const binned = notes.filter((note) => note.binned).length;
  useEffect(() => AccessibilityInfo.announceForAccessibility(counts), [counts]);
  const remarks = [
    binned > 0 && `${counted(binned, 'note')} for the Bin, from Keep's trash`,
    unusedColumns.length > 0 && `Columns left out: ${listed(unusedColumns)}`,
  ];
  return (
    <Card>
      <Words size="small" tone="secondText" numberOfLines={2}>
        {fileName}
      </Words>
      <Words size="large" bold>
        {counts}
      </Words>
      {remarks.filter(Boolean).map((remark) => (
        <Words key={String(remark)} size="small" tone="secondText">
          {remark}
        </Words>
      ))}
    </Card>
  );
}

function Problems({ problems }: Pick<ImportContents, 'problems'>): ReactElement | null {
  const [limit, setLimit] = useState(PROBLEMS_PER_PAGE);
  if (problems.length === 0) return null;
  return (
    // Focusable, so that a keyboard can scroll it.
    <View tabIndex={0} style={layout.stack}>
      <SectionHeading>{`Skipped or changed (${problems.length})`}</SectionHeading>
      {problems.slice(0, limit).map((problem, index) => (
        <Card key={index}>
          <Words size="small">{problem}</Words>
        </Card>
      ))}
      {problems.length > limit && (
        <Button label="Show more" onPress={() => setLimit(limit + PROBLEMS_PER_PAGE)} />
      )}
    </View>
  );
}

export function Preview({
  source,
  contents,
  error,
}: Extract<ImportStage, { name: 'preview' }>): ReactElement {
  const { openDateOrder } = contents;
  return (
    <>
      <FieldNote error={error} />
      <Counts fileName={source.fileName} contents={contents} />
      {openDateOrder && (
        <>
          <Card>
            <Words>
              {`The dates in this file don't settle which comes first, the day or the month. How should ${quoted(openDateOrder.example)} be read?`}
            </Words>
          </Card>
          <Segments
            label="Date order"
            options={DATE_ORDERS}
            value={openDateOrder.order}
            onChange={(order) => chooseDateOrder(source, order)}
          />
        </>
      )}
      <Problems problems={contents.problems} />
    </>
  );
}

export function Summary({
  fileName,
  contents,
}: Extract<ImportStage, { name: 'summary' }>): ReactElement {
  return (
    <>
      <Counts fileName={fileName} contents={contents} lead="Imported " />
      <Problems problems={contents.problems} />
    </>
  );
}
