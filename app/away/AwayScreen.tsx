import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { FieldNote } from '@/components/common/FormRow';
import { layout } from '@/components/common/layout';
import { Page, PageHeading } from '@/components/common/Page';
import { EmptyState, LoadFailure, SectionHeading } from '@/components/common/states';
import type { ScreenProps } from '@/components/routes';
import { GAP, ROW_HEIGHT } from '@/constants/theme';
import { unansweredOf } from '@/domain/reminders/awayList';
import type { AwayList, AwayTask } from '@/domain/reminders/awayList';
import type { Task } from '@/domain/tasks/task';
import { dismissAway, useAwayList } from '@/stores/away';
import { skipMany, tickMany } from '@/stores/taskActions';
import { askWhichToSkip } from './askWhichToSkip';
import { AwayRow } from './AwayRow';

const EARLY = 'Not due yet';

type Item = AwayTask | typeof EARLY;

function renderItem({ item }: { item: Item }): ReactElement {
  if (item !== EARLY) return <AwayRow task={item} />;
  return (
    <View style={styles.early}>
      <SectionHeading>{EARLY}</SectionHeading>
      <FieldNote note="“Tick all” and “Skip all” leave these alone." />
    </View>
  );
}

const tallyInWords = (due: number, early: number): string =>
  [due > 0 && `${due} due`, early > 0 && `${early} not due yet`].filter(Boolean).join(' · ') ||
  'All answered';

function Answering({ due, early }: AwayList): ReactElement {
  const waiting = unansweredOf(due);
  const [isSaving, setIsSaving] = useState(false);
  const tally = tallyInWords(waiting.length, unansweredOf(early).length);
  const forAll = {
    actsOnce: true,
    disabled: isSaving || waiting.length === 0,
    style: styles.forAll,
  };

  async function answerAll(answer: typeof tickMany, tasks: Task[] | undefined): Promise<void> {
    if (!tasks) return;
    setIsSaving(true);
    await answer(tasks);
    setIsSaving(false);
  }
  const tickAll = (): Promise<void> => answerAll(tickMany, waiting);
  const skipAll = async (): Promise<void> => answerAll(skipMany, await askWhichToSkip(waiting));

  return (
    <>
      <PageHeading>{isSaving ? 'Saving…' : tally}</PageHeading>
      <FlashList<Item>
        data={early.length > 0 ? [...due, EARLY, ...early] : due}
        renderItem={renderItem}
        keyExtractor={(item) => (item === EARLY ? item : item.id)}
        getItemType={(item) => typeof item}
        maintainVisibleContentPosition={{ disabled: true }}
      />
      <View style={layout.row}>
        <Button label="Skip all" onPress={skipAll} {...forAll} />
        <Button label="Tick all" look="solid" onPress={tickAll} {...forAll} />
      </View>
    </>
  );
}

export function AwayScreen({ navigation }: ScreenProps<'Away'>): ReactElement {
  const { data, failure, retry } = useAwayList();

  async function dismiss(): Promise<void> {
    if (await dismissAway()) navigation.popTo('Tabs');
  }

  function content(): ReactElement | null {
    if (failure) return <LoadFailure what="your reminders" cause={failure} retry={retry} />;
    if (!data) return null;
    if (data.due.length + data.early.length > 0) return <Answering {...data} />;
    return <EmptyState message="No reminder is waiting for an answer" />;
  }

  return (
    <Page
      title="While you were away"
      actions={<Button label="Dismiss" actsOnce onPress={dismiss} />}
    >
      {content()}
    </Page>
  );
}

const styles = StyleSheet.create({
  early: { paddingBottom: GAP },
  forAll: { flex: 1, minHeight: ROW_HEIGHT },
});
