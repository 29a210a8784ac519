import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/common/Button';
import { FormRow } from '@/components/common/FormRow';
import { Form, Page } from '@/components/common/Page';
import { Card } from '@/components/common/states';
import { Words } from '@/components/common/Words';
import { PADDING, ROW_HEIGHT } from '@/constants/theme';
import { appName, appVersion, composeFeedback } from '@/device/feedback';
import { showToast } from '@/stores/toasts';

const sendFeedback = (): Promise<void> =>
  composeFeedback().catch(() =>
    showToast('No mail app is set up on this phone. Add one, then try again.'),
  );

export function AboutScreen(): ReactElement {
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
        <Button label="Send feedback" onPress={sendFeedback} style={styles.feedback} />
      </Form>
    </Page>
  );
}

const styles = StyleSheet.create({
  version: { alignSelf: 'center', paddingHorizontal: PADDING },
  feedback: { minHeight: ROW_HEIGHT },
});
