import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/common/Button';
import { ask } from '@/components/common/dialogs';
import { FormRow, ValueButton } from '@/components/common/FormRow';
import { Form, Page } from '@/components/common/Page';
import { Card } from '@/components/common/states';
import { Words } from '@/components/common/Words';
import type { ScreenProps } from '@/components/routes';
import { PADDING, ROW_HEIGHT } from '@/constants/theme';
import { appName, appVersion, composeFeedback } from '@/device/feedback';
import { core } from '@/services/wiring';
import { attempt } from '@/stores/toasts';

const askAboutLog = (): Promise<boolean | undefined> =>
  ask({
    title: 'Send feedback',
    message:
      'The error log can help to find a fault. It has no titles, text or file names, and you see it in the mail before you send it.',
    answers: [
      { value: true, label: 'Add the error log' },
      { value: false, label: 'Leave it out' },
    ],
  });

async function sendFeedback(): Promise<void> {
  const log = core.failures.log();
  const addsLog = log.length > 0 && (await askAboutLog());
  if (addsLog === undefined) return;
  const body = addsLog ? `\n\nError log\n${log.join('\n')}` : undefined;
  await attempt("Couldn't start the mail", () => composeFeedback(body));
}

export function AboutScreen({ navigation }: ScreenProps<'About'>): ReactElement {
  return (
    <Page title="About">
      <Form>
        <Card>
          <Words size="large" bold>
            {appName}
          </Words>
          <Words tone="secondText">
            Your tasks and notes stay on this phone. There is no account, tracking or advertising.
            The app goes online only for public holidays, and only if you turn them on.
          </Words>
        </Card>
        <FormRow label="Version">
          <Words selectable style={styles.version}>
            {appVersion}
          </Words>
        </FormRow>
        <ValueButton
          value="Error log"
          icon="forward"
          onPress={() => navigation.navigate('ErrorLog')}
          style={styles.button}
        />
        <Button label="Send feedback" onPress={sendFeedback} style={styles.button} />
      </Form>
    </Page>
  );
}

const styles = StyleSheet.create({
  version: { alignSelf: 'center', paddingHorizontal: PADDING },
  button: { flexGrow: 0, minHeight: ROW_HEIGHT },
});
