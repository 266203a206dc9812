import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { useCapsuleNames } from '../../hooks/timeCapsules/useCapsuleNames';
import { formatDate, parseCalendarDate } from '../../utils/dates';
import { ListGroup, ListRow } from '../ui';

const STATUS_MARKS = {
  draft: { icon: 'edit-2', tone: 'primary' },
  sealed: { icon: 'lock', tone: 'celebration' },
  open: { icon: 'gift', tone: 'success' },
} as const;

export function CapsuleRow({ capsule }: { capsule: Schemas['TimeCapsuleSummary'] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { description } = useCapsuleNames(capsule);
  const status = t(`timeCapsules.statuses.${capsule.status}`, {
    date: formatDate(parseCalendarDate(capsule.unlockDate)),
  });
  return (
    <ListGroup>
      <ListRow
        {...STATUS_MARKS[capsule.status]}
        title={capsule.title}
        subtitle={`${description}\n${status}`}
        onPress={() => navigation.navigate('TimeCapsule', { timeCapsuleId: capsule.id })}
      />
    </ListGroup>
  );
}
