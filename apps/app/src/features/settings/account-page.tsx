import { updateAccount } from '@crm/core/accounts';
import { useLingui } from '@lingui/react/macro';
import { getAllTimezones, getTimezonesForCountry } from 'countries-and-timezones';
import type { ReactNode } from 'react';
import { SavedField, useClient, useMutate, useViewer } from '@/data';
import { useCountryOptions } from '@/features/quick-add/country-options';
import { Select } from '@/ui';
import { SettingsPage } from './settings-page';

export function AccountPage(): ReactNode {
  const { t } = useLingui();
  const client = useClient();
  const mutate = useMutate();
  const { account } = useViewer();
  const countries = useCountryOptions().map((option) => ({ ...option, shortLabel: undefined }));
  const localZones = getTimezonesForCountry(account.country)?.map(({ name }) => name) ?? [];
  const zones = [...new Set([account.timeZone, ...localZones, ...Object.keys(getAllTimezones())])];
  return (
    <SettingsPage name="account">
      <SavedField
        label={t`Company name`}
        kind="name"
        value={account.companyName}
        onSave={(companyName) => client.mutate(updateAccount, { companyName })}
      />
      <Select
        label={t`Country`}
        hint={t`Phone numbers with no country code are read as this country’s.`}
        options={countries}
        value={account.country}
        onChange={(country) => mutate(updateAccount, { country })}
      />
      <SavedField
        label={t`Currency`}
        hint={t`For new leads. Each existing lead keeps its own.`}
        autoCapitalize="characters"
        value={account.currency}
        onSave={(currency) => client.mutate(updateAccount, { currency })}
      />
      <Select
        label={t`Time zone`}
        hint={t`The dashboard’s days and the working hours follow it.`}
        options={zones.map((value) => ({ value, label: value.replaceAll('_', ' ') }))}
        value={account.timeZone}
        onChange={(timeZone) => mutate(updateAccount, { timeZone })}
      />
    </SettingsPage>
  );
}
