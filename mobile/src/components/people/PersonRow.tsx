import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { describePerson } from '../../utils/people';
import { ListRow, Row } from '../ui';
import { Avatar } from './Avatar';
import { PendingMark } from './PendingMark';
import { PersonName } from './PersonName';

interface PersonRowProps {
  person: Schemas['Person'];
  /** Defaults to the result of `describePerson`. */
  subtitle?: string;
  /** Further resources whose unsent writes mark the row. */
  pendingIds?: string[];
  onPress?(): void;
  action?: ReactNode;
}

export function PersonRow({ person, subtitle, pendingIds = [], ...props }: PersonRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      {...props}
      title={person.name}
      titleContent={
        <Row gap="xs">
          <PersonName person={person} />
          {[person.id, ...pendingIds].map((id) => (
            <PendingMark key={id} resourceId={id} />
          ))}
        </Row>
      }
      subtitle={subtitle ?? describePerson(t, person)}
      leading={<Avatar person={person} ring={person.isDeceased ? 'memorial' : undefined} />}
    />
  );
}
