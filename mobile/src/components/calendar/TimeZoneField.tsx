import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { findZone, getZoneCity, searchZones } from '../../utils/timeZones';
import { FieldButton, ListGroup, ListRow, Sheet, Text, TextField } from '../ui';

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
          icon="search"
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
