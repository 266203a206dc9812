import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { useDirectory } from '../../hooks/people/useDirectory';
import { useCapsuleNames } from '../../hooks/timeCapsules/useCapsuleNames';
import { useIsRowNarrow } from '../../hooks/useIsRowNarrow';
import { formatDate, parseCalendarDate } from '../../utils/dates';
import { Avatar } from '../people/Avatar';
import { ListGroup, ListRow, Row, Stack, Tag, Text } from '../ui';

const AVATAR_SIZE = 56;
const STATUS_APPEARANCES = {
  draft: { icon: 'edit-2', tone: 'primary' },
  sealed: { icon: 'lock', tone: 'celebration' },
  open: { icon: 'gift', tone: 'success' },
} as const;

/** The avatar is the recipient's if the user owns `capsule`, and otherwise the owner's. */
export function CapsuleRow({ capsule }: { capsule: Schemas['TimeCapsuleSummary'] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isRowNarrow = useIsRowNarrow();
  const { findPerson, me } = useDirectory();
  const { description, recipients } = useCapsuleNames(capsule);
  const counterpart = capsule.ownerPersonId === me?.id ? recipients[0] : findPerson(capsule.ownerPersonId);
  const status = t(`timeCapsules.statuses.${capsule.status}`, {
    date: formatDate(parseCalendarDate(capsule.unlockDate)),
  });
  return (
    <ListGroup>
      <ListRow
        title={`${capsule.title}, ${status}`}
        titleContent={
          <Stack gap="xs">
            <Row>
              <Tag {...STATUS_APPEARANCES[capsule.status]} label={status} />
            </Row>
            <Text variant="rowTitle">{capsule.title}</Text>
          </Stack>
        }
        subtitle={description}
        leading={!isRowNarrow && <Avatar person={counterpart} size={AVATAR_SIZE} />}
        onPress={() => navigation.navigate('TimeCapsule', { timeCapsuleId: capsule.id })}
      />
    </ListGroup>
  );
}
