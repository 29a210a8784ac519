import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { FieldNote } from '@/components/common/FormRow';
import { layout } from '@/components/common/layout';
import { Form, Page } from '@/components/common/Page';
import { Card, EmptyState } from '@/components/common/states';
import { Words } from '@/components/common/Words';
import { eventOf, stampOf } from '@/domain/failures/logLines';
import { core } from '@/services/wiring';
import { attempt } from '@/stores/toasts';

export function ErrorLogScreen(): ReactElement {
  const [lines, setLines] = useState(core.failures.log);
  if (lines.length === 0) {
    return (
      <Page title="Error log">
        <EmptyState message="No errors are logged" />
      </Page>
    );
  }

  async function clear(): Promise<void> {
    core.failures.clearLog();
    setLines([]);
  }

  return (
    <Page
      title="Error log"
      actions={<Button label="Clear" onPress={() => attempt("Couldn't clear the log", clear)} />}
    >
      <Form>
        {/* Focusable, so that a keyboard can scroll it. */}
        <View tabIndex={0} style={layout.stack}>
          {lines.map((line, index) => (
            <Card key={index}>
              <Words size="small" tone="secondText">
                {stampOf(line)}
              </Words>
              <Words size="small" selectable>
                {eventOf(line)}
              </Words>
            </Card>
          ))}
        </View>
      </Form>
      <FieldNote note="It has no titles, text or file names, and leaves this phone only if you add it to feedback." />
    </Page>
  );
}
