import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../api/limits.generated';
import { searchAirports } from '../../utils/airports';
import { isWithinLimit } from '../../utils/text';
import { SearchSheet, type SearchOption } from '../calendar/SearchSheet';
import { FieldButton } from '../ui';
import type { TripItemFormValues } from './tripItemFormValues';

interface AirportFieldProps {
  control: Control<TripItemFormValues>;
  side: 'departure' | 'arrival';
  onTimeZoneChange(timeZone: string): void;
}

interface AirportChoice {
  airport: string;
  city: string;
  /** Undefined for a typed name that is not in the data. */
  timeZone?: string;
}

/** Picks the airport of `side` by code, name or city, and with it the city and the time zone. */
export function AirportField({ control, side, onTimeZoneChange }: AirportFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { field: airport, fieldState } = useController({ control, name: `${side}Airport`, rules: { required: true } });
  const city = useController({ control, name: `${side}City` }).field;
  const label = t(`trips.form.${side}.airport`);

  function listOptions(searchText: string): SearchOption<AirportChoice>[] {
    const options = searchAirports(searchText).map((match) => ({
      key: match.iata,
      title: match.name,
      subtitle: `${match.iata} · ${match.city}, ${match.countryName}`,
      isSelected: match.iata === airport.value,
      value: { airport: match.iata, city: match.city, timeZone: match.timezone },
    }));
    const name = searchText.trim();
    if (options.length > 0 || name === '' || !isWithinLimit(name, LIMITS.nameLength)) return options;
    const title = t('trips.form.useTypedAirport', { name });
    return [
      {
        key: name,
        title,
        subtitle: t('trips.form.typedAirportHint'),
        isSelected: false,
        value: { airport: name, city: '' },
      },
    ];
  }

  function selectAirport(choice: AirportChoice): void {
    airport.onChange(choice.airport);
    city.onChange(choice.city);
    if (choice.timeZone) onTimeZoneChange(choice.timeZone);
  }

  return (
    <>
      <FieldButton
        label={label}
        icon="search"
        text={
          city.value
            ? t('trips.form.airportChoice', { city: city.value, code: airport.value })
            : airport.value || undefined
        }
        placeholder={t('trips.form.airportPlaceholder')}
        error={fieldState.error && t('trips.form.chooseAirport')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SearchSheet
          title={label}
          searchLabel={t('trips.form.airportSearch')}
          emptyMessage={t('trips.form.airportSearchHint')}
          listOptions={listOptions}
          onSelect={selectAirport}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
