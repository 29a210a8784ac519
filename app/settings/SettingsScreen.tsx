import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChoiceRow } from '@/components/common/ChoiceRow';
import { FieldNote, ValueButton } from '@/components/common/FormRow';
import { layout } from '@/components/common/layout';
import { Form, Page } from '@/components/common/Page';
import type { Option } from '@/components/common/Segments';
import { RING_STYLE_OPTIONS } from '@/components/reminders/ringStyleOptions';
import type { ScreenProps } from '@/components/routes';
import { ROW_HEIGHT } from '@/constants/theme';
import { systemSettings } from '@/device/systemSettings';
import { THEME_CHOICES } from '@/domain/settings';
import type { DateOrder } from '@/domain/time/dateOrder';
import { weekdayName } from '@/domain/time/dateWords';
import { weekdaysFrom } from '@/domain/time/localDate';
import { capitalised } from '@/domain/words';
import { useOffersDateOrder } from '@/stores/dateOrder';
import { saveSettings, useSettings } from '@/stores/settings';
import { HolidayRows } from './HolidayRows';
import { PinRows } from './PinRows';

const THEMES = THEME_CHOICES.map((value) => ({ value, label: capitalised(value) }));
const WEEK_STARTS = weekdaysFrom(1).map((value) => ({ value, label: weekdayName(value) }));
const TYPED_DATES: Option<DateOrder>[] = [
  { value: 'dayFirst', label: '3/4 is 3 April' },
  { value: 'monthFirst', label: '3/4 is March 4' },
];
const PAGES = ['Reminders', 'Statistics', 'Import', 'Backup', 'Bin', 'About'] as const;

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const settings = useSettings();
  const offersDateOrder = useOffersDateOrder();
  return (
    <Page title="Settings">
      <Form>
        <ChoiceRow
          label="Theme"
          options={THEMES}
          value={settings.theme}
          onChange={(theme) => saveSettings({ theme })}
        />
        <ChoiceRow
          label="Default alert"
          options={RING_STYLE_OPTIONS}
          value={settings.defaultAlert}
          onChange={(defaultAlert) => saveSettings({ defaultAlert })}
        />
        <FieldNote note={systemSettings.alertStyleNote} />
        <ChoiceRow
          label="Week start"
          options={WEEK_STARTS}
          value={settings.weekStart}
          onChange={(weekStart) => saveSettings({ weekStart })}
        />
        {offersDateOrder && (
          <ChoiceRow
            label="Typed dates"
            options={TYPED_DATES}
            value={settings.dateOrder}
            onChange={(dateOrder) => saveSettings({ dateOrder })}
          />
        )}
        <HolidayRows />
        <PinRows />

        <View style={layout.wrappingRow}>
          {PAGES.map((page) => (
            <ValueButton
              key={page}
              value={page}
              icon="forward"
              onPress={() => navigation.navigate(page)}
              style={styles.page}
            />
          ))}
        </View>
      </Form>
    </Page>
  );
}

const styles = StyleSheet.create({ page: { flexBasis: '45%', minHeight: ROW_HEIGHT } });
