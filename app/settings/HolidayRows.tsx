import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { FieldNote, FormRow, ValueButton } from '@/components/common/FormRow';
import { SwitchRow } from '@/components/common/SwitchRow';
import { COUNTRIES } from '@/constants/countries';
import { onDay } from '@/domain/time/dateWords';
import { momentAt } from '@/domain/time/moment';
import {
  refreshHolidaysNow,
  switchHolidaysOff,
  useCachedYears,
  useHolidayCountry,
  useHolidayUpdates,
} from '@/stores/holidays';
import { useNow } from '@/stores/now';
import { saveSettings, useSettings } from '@/stores/settings';
import { pickCountry } from './CountrySheet';

function RefreshRow({ country }: { country: string }): ReactElement {
  const now = useNow();
  const fetchedAt = useSettings((settings) => settings.holidaysFetchedAt);
  const isUpdating = useHolidayUpdates((updates) => updates.underWay > 0);
  const { data: years = [] } = useCachedYears(country);

  function status(): string {
    if (isUpdating) return 'Updating…';
    if (years.length === 0) return 'Not downloaded yet';
    if (!fetchedAt) return 'Partly downloaded';
    return `Updated ${onDay(momentAt(Date.parse(fetchedAt), now.zone).date, now.date)}`;
  }

  return (
    <FormRow>
      <View style={styles.status}>
        <FieldNote note={status()} />
      </View>
      <Button label="Refresh" disabled={isUpdating} onPress={refreshHolidaysNow} />
    </FormRow>
  );
}

/** The toggle, the country and Refresh. The country can be chosen before anything is asked for. */
export function HolidayRows(): ReactElement {
  const isOn = useSettings((settings) => settings.holidaysEnabled);
  const country = useHolidayCountry();

  async function turnOn(): Promise<void> {
    const chosen = country ?? (await pickCountry(null));
    if (chosen) await saveSettings({ holidaysEnabled: true, country: chosen });
  }

  async function changeCountry(): Promise<void> {
    const chosen = await pickCountry(country);
    if (chosen) await saveSettings({ country: chosen });
  }

  return (
    <>
      <SwitchRow label="Holidays" isOn={isOn} onPress={isOn ? switchHolidaysOff : turnOn} />
      <FormRow label="Country">
        <ValueButton
          label="Country"
          value={COUNTRIES[country ?? ''] ?? 'Choose'}
          onPress={changeCountry}
        />
      </FormRow>
      {isOn && country ? (
        <RefreshRow country={country} />
      ) : (
        <FormRow>
          <FieldNote note="Holidays are downloaded from Nager.Date. Nothing else uses the internet." />
        </FormRow>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  status: { flex: 1, justifyContent: 'center' },
});
