import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { findZone, getZoneCity } from '../../utils/timeZones';
import { searchZones } from '../../utils/zoneSearch';
import { FieldButton } from '../ui';
import { SearchSheet, type SearchOption } from './SearchSheet';

interface TimeZoneFieldProps {
  label: string;
  value: string;
  onChange(timeZone: string): void;
}

export function TimeZoneField({ label, value, onChange }: TimeZoneFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectedZone = findZone(value);
  const city = getZoneCity(value);

  function listOptions(searchText: string): SearchOption<string>[] {
    return searchZones(searchText, value).map(({ zone, cities }) => ({
      key: zone.name,
      title: `${zone.alternativeName}, ${zone.countryName}`,
      subtitle: cities.join(', '),
      isSelected: zone === selectedZone,
      value: zone.name,
    }));
  }

  return (
    <>
      <FieldButton
        label={label}
        icon="globe"
        text={selectedZone ? `${selectedZone.alternativeName} (${city})` : city}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SearchSheet
          title={label}
          searchLabel={t('calendar.zoneSearch')}
          emptyMessage={t('calendar.noZones')}
          listOptions={listOptions}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
