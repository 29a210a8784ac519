import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/common/Button';
import { Form, Page } from '@/components/common/Page';
import { Card, ProgressBar } from '@/components/common/states';
import { Words } from '@/components/common/Words';
import { ROW_HEIGHT } from '@/constants/theme';
import { backUp, restore } from './jobs';
import { useJob } from './useJob';

export default function BackupScreen(): ReactElement {
  const { isRunning, progress, outcome, run, cancel } = useJob();
  return (
    <Page title="Backup" actions={progress && <Button label="Stop" onPress={cancel} />}>
      <Form>
        <Card>
          <Words>
            A backup is one file with your tasks, notes, attachments, Bin and settings. It is the
            only way to move them to a new phone.
          </Words>
          <Words tone="secondText">
            The file is not encrypted: anyone who has it can read it. Your PIN is not in it.
          </Words>
        </Card>
        {progress && <ProgressBar {...progress} />}
        {outcome && (
          <Card>
            <Words role="alert" bold tone={outcome.isError ? 'error' : 'text'}>
              {outcome.message}
            </Words>
          </Card>
        )}
        <Button
          label="Restore"
          disabled={isRunning}
          onPress={() => run("Couldn't restore the backup, and nothing was changed", restore)}
          style={styles.button}
        />
        <Button
          label="Create backup"
          look="solid"
          disabled={isRunning}
          onPress={() => run("Couldn't create the backup", backUp)}
          style={styles.button}
        />
      </Form>
    </Page>
  );
}

const styles = StyleSheet.create({ button: { minHeight: ROW_HEIGHT } });
