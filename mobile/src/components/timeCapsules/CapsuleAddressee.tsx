import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { useCapsuleNames } from '../../hooks/timeCapsules/useCapsuleNames';
import { formatDate, parseCalendarDate } from '../../utils/dates';
import { AvatarStack } from '../people/Avatar';
import { ListGroup, ListRow } from '../ui';

/** Renders the recipients and the unlock date of `capsule`. */
export function CapsuleAddressee({ capsule }: { capsule: Schemas['TimeCapsuleSummary'] }): ReactNode {
  const { t } = useTranslation();
  const { description, recipients } = useCapsuleNames(capsule);
  return (
    <ListGroup>
      <ListRow
        title={description}
        subtitle={t('timeCapsules.statuses.sealed', { date: formatDate(parseCalendarDate(capsule.unlockDate)) })}
        leading={<AvatarStack people={recipients} size={44} limit={2} />}
      />
    </ListGroup>
  );
}
