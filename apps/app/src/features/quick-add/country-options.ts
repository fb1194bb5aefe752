import { callingCodeOf, countries, type Country } from '@crm/core/values';
import { useCountryName } from '@/i18n';
import type { SelectOption } from '@/ui';

export function useCountryOptions(): SelectOption<Country>[] {
  const nameOf = useCountryName();
  return countries
    .map((country) => {
      const code = `+${callingCodeOf(country)}`;
      return {
        value: country,
        label: nameOf(country),
        detail: code,
        shortLabel: `${country} ${code}`,
      };
    })
    .sort((a, b) => a.label.localeCompare(b.label));
}
