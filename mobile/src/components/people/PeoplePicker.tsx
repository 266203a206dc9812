import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatRelation } from '../../utils/relations';
import { normalizeForSearch } from '../../utils/text';
import { Button, ListGroup, ListRow, Row, Sheet, Text, TextField } from '../ui';
import { Avatar, type AvatarSubject } from './Avatar';
import { PersonName, type BadgeSubject } from './PersonName';

export interface PickablePerson extends AvatarSubject, BadgeSubject {
  id: string;
  relation?: string;
}

interface PeoplePickerProps<Person> {
  title: string;
  isOpen: boolean;
  onClose(): void;
  people: Person[];
  /** Defaults to the person's `relation`. */
  getSubtitle?(person: Person): string;
  selectedIds: string[];
  onChange(selectedIds: string[]): void;
  /** If true, selecting a person closes the sheet. */
  isSingleChoice?: boolean;
}

const SEARCH_THRESHOLD = 12;
const SHOWN_PERSON_COUNT = 80;

export function PeoplePicker<Person extends PickablePerson>({
  people,
  getSubtitle,
  selectedIds,
  onChange,
  isSingleChoice,
  ...sheetProps
}: PeoplePickerProps<Person>): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const words = normalizeForSearch(searchText).split(/\s+/);
  const isMatch = ({ name }: Person): boolean => words.every((word) => normalizeForSearch(name).includes(word));
  const matches = sheetProps.isOpen ? people.filter(isMatch) : [];

  const isEveryoneSelected = people.every(({ id }) => selectedIds.includes(id));

  function togglePerson(id: string): void {
    if (isSingleChoice) {
      sheetProps.onClose();
      setSearchText('');
      onChange([id]);
    } else {
      onChange(selectedIds.includes(id) ? selectedIds.filter((selectedId) => selectedId !== id) : [...selectedIds, id]);
    }
  }

  return (
    <Sheet {...sheetProps}>
      {people.length > SEARCH_THRESHOLD && (
        <TextField
          label={t('common.search')}
          placeholder={t('common.search')}
          isLabelHidden
          icon="search"
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      {!isSingleChoice && people.length > SEARCH_THRESHOLD && searchText === '' && (
        <Row>
          <Button
            label={t(isEveryoneSelected ? 'common.selectNobody' : 'common.selectEveryone')}
            variant="outline"
            size="small"
            grow
            onPress={() => onChange(isEveryoneSelected ? [] : people.map(({ id }) => id))}
          />
          <Button
            label={t('common.doneWithCount', { count: selectedIds.length })}
            size="small"
            grow
            onPress={sheetProps.onClose}
          />
        </Row>
      )}
      <ListGroup>
        {matches.slice(0, SHOWN_PERSON_COUNT).map((person) => (
          <ListRow
            key={person.id}
            title={person.name}
            titleContent={<PersonName person={person} />}
            subtitle={getSubtitle?.(person) ?? (person.relation && formatRelation(t, person.relation))}
            leading={<Avatar person={person} />}
            selection={{
              role: isSingleChoice ? 'radio' : 'checkbox',
              isSelected: selectedIds.includes(person.id),
              isImmediate: isSingleChoice,
            }}
            onPress={() => togglePerson(person.id)}
          />
        ))}
      </ListGroup>
      {matches.length > SHOWN_PERSON_COUNT && (
        <Text color="textMuted" align="center">
          {t('people.moreMatches', { count: matches.length - SHOWN_PERSON_COUNT })}
        </Text>
      )}
      {matches.length === 0 && (
        <Text color="textMuted" align="center">
          {t('common.noMatches')}
        </Text>
      )}
      {!isSingleChoice && <Button label={t('common.done')} onPress={sheetProps.onClose} />}
    </Sheet>
  );
}
