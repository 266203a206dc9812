import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { formatRelation } from '../../utils/relations';
import { Avatar } from '../people/Avatar';
import { PersonName } from '../people/PersonName';
import { ListGroup, ListRow, Sheet } from '../ui';

interface PeopleSheetProps {
  title: string;
  people: (Schemas['Person'] | undefined)[];
  isOpen: boolean;
  onClose(): void;
}

/** Who liked a post, or who can see it. */
export function PeopleSheet({ people, ...sheetProps }: PeopleSheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openProfile(personId: string): void {
    sheetProps.onClose();
    navigation.navigate('PersonProfile', { personId });
  }

  return (
    <Sheet {...sheetProps}>
      <ListGroup>
        {people
          .filter((person) => person !== undefined)
          .map((person) => (
            <ListRow
              key={person.id}
              title={person.name}
              titleContent={<PersonName person={person} />}
              subtitle={formatRelation(t, person.relation)}
              leading={<Avatar person={person} />}
              onPress={() => openProfile(person.id)}
            />
          ))}
      </ListGroup>
    </Sheet>
  );
}
