import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { describePerson } from '../../utils/people';
import { ListRow } from '../ui';
import { Avatar } from './Avatar';
import { PersonName } from './PersonName';

interface PersonRowProps {
  person: Schemas['Person'];
  /** Defaults to the result of `describePerson`. */
  subtitle?: string;
  onPress?(): void;
  action?: ReactNode;
}

export function PersonRow({ person, subtitle, ...props }: PersonRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      {...props}
      title={person.name}
      titleContent={<PersonName person={person} />}
      subtitle={subtitle ?? describePerson(t, person)}
      leading={<Avatar person={person} ring={person.isDeceased ? 'memorial' : undefined} />}
    />
  );
}
