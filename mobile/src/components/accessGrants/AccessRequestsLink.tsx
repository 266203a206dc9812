import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { useDirectory } from '../../hooks/people/useDirectory';
import { getCalledName } from '../../shared/names.generated';
import { ListGroup, ListRow } from '../ui';

export function AccessRequestsLink({ requests }: { requests: Schemas['AccessGrant'][] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { findPerson } = useDirectory();
  const openRequests = requests.filter(({ status }) => status !== 'declined');
  const names = new Set(
    openRequests.map(({ personId, personName }) => getCalledName(findPerson(personId) ?? { name: personName })),
  );
  return (
    <ListGroup>
      <ListRow
        icon="key"
        tone={openRequests.length > 0 ? 'celebration' : 'neutral'}
        title={t(openRequests.length > 0 ? 'accessGrants.openLink' : 'accessGrants.declinedLink')}
        subtitle={[...names].join(', ')}
        onPress={() => navigation.navigate('AccessRequests')}
      />
    </ListGroup>
  );
}
