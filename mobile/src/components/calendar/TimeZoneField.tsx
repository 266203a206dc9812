import { rawTimeZones, type RawTimeZone } from '@vvo/tzdb';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getDeviceTimeZone } from '../../utils/dates';
import { getZoneCity } from '../../utils/schedule';
import { normalizeForSearch } from '../../utils/text';
import { FieldButton, ListGroup, ListRow, Sheet, Text, TextField } from '../ui';

const SHOWN_ZONE_COUNT = 6;

function findZone(timeZone: string): RawTimeZone | undefined {
  return (
    rawTimeZones.find((zone) => zone.name === timeZone) ?? rawTimeZones.find((zone) => zone.group.includes(timeZone))
  );
}

/** The zone of a large city, if `city` names exactly one. */
export function findTimeZoneOfCity(city: string): string | undefined {
  const needle = normalizeForSearch(city);
  const zones = rawTimeZones.filter(({ name, mainCities }) =>
    [getZoneCity(name), ...mainCities].some((candidate) => normalizeForSearch(candidate) === needle),
  );
  return needle && zones.length === 1 ? zones[0]?.name : undefined;
}

function searchZones(searchText: string, selectedZone: string): RawTimeZone[] {
  const needle = normalizeForSearch(searchText);
  if (needle === '') return [...new Set([selectedZone, getDeviceTimeZone()].flatMap((zone) => findZone(zone) ?? []))];
  return rawTimeZones
    .filter(({ name, alternativeName, countryName, mainCities }) =>
      normalizeForSearch([getZoneCity(name), alternativeName, countryName, ...mainCities].join(' ')).includes(needle),
    )
    .slice(0, SHOWN_ZONE_COUNT);
}

interface TimeZoneFieldProps {
  label: string;
  value: string;
  onChange(timeZone: string): void;
}

export function TimeZoneField({ label, value, onChange }: TimeZoneFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [searchText, setSearchText] = useState('');
  const selectedZone = findZone(value);
  const zones = isOpen ? searchZones(searchText, value) : [];
  const city = getZoneCity(value);

  function selectZone(timeZone: string): void {
    setIsOpen(false);
    setSearchText('');
    onChange(timeZone);
  }

  return (
    <>
      <FieldButton
        label={label}
        icon="globe"
        text={selectedZone ? `${selectedZone.alternativeName} (${city})` : city}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={label} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <TextField
          label={t('calendar.zoneSearch')}
          autoCorrect={false}
          value={searchText}
          onChangeText={setSearchText}
        />
        <ListGroup>
          {zones.map((zone) => (
            <ListRow
              key={zone.name}
              title={`${zone.alternativeName}, ${zone.countryName}`}
              subtitle={zone.mainCities.join(', ')}
              selection={{ role: 'radio', isSelected: zone === selectedZone }}
              onPress={() => selectZone(zone.name)}
            />
          ))}
        </ListGroup>
        {zones.length === 0 && (
          <Text color="textMuted" align="center">
            {t('calendar.noZones')}
          </Text>
        )}
      </Sheet>
    </>
  );
}
