import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatRelation } from '../../utils/relations';
import { normalizeForSearch } from '../../utils/text';
import { Button, ListGroup, ListRow, Sheet, Text, TextField } from '../ui';
import { Avatar, type AvatarSubject } from './Avatar';

export interface PickablePerson extends AvatarSubject {
  id: string;
  relation?: string;
}

interface PeoplePickerProps {
  title: string;
  isOpen: boolean;
  onClose(): void;
  people: PickablePerson[];
  selectedIds: string[];
  onChange(selectedIds: string[]): void;
  /** One tap chooses a person and closes the sheet. */
  isSingleChoice?: boolean;
}

const SEARCH_THRESHOLD = 12;
const SHOWN_PERSON_COUNT = 80;

export function PeoplePicker({
  people,
  selectedIds,
  onChange,
  isSingleChoice,
  ...sheetProps
}: PeoplePickerProps): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const needle = normalizeForSearch(searchText);
  const matches = sheetProps.isOpen
    ? people.filter(({ name }) => normalizeForSearch(name).includes(needle)).slice(0, SHOWN_PERSON_COUNT)
    : [];

  function togglePerson(id: string): void {
    if (isSingleChoice) {
      sheetProps.onClose();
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
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      <ListGroup>
        {matches.map((person) => (
          <ListRow
            key={person.id}
            title={person.name}
            subtitle={person.relation && formatRelation(t, person.relation)}
            leading={<Avatar person={person} />}
            selection={{ role: isSingleChoice ? 'radio' : 'checkbox', isSelected: selectedIds.includes(person.id) }}
            onPress={() => togglePerson(person.id)}
          />
        ))}
      </ListGroup>
      {matches.length === 0 && (
        <Text color="textMuted" align="center">
          {t('common.noMatches')}
        </Text>
      )}
      {!isSingleChoice && <Button label={t('common.done')} onPress={sheetProps.onClose} />}
    </Sheet>
  );
}
