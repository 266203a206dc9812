import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { useDirectory } from '../../hooks/people/useDirectory';
import { formatRelativeTime } from '../../utils/dates';
import { VISIBILITY_APPEARANCES } from '../../utils/journals';
import { Avatar } from '../people/Avatar';
import { PersonName } from '../people/PersonName';
import { Row, Tag, Text } from '../ui';

export function JournalByline({ journal }: { journal: Schemas['JournalSummary'] }): ReactNode {
  const { t } = useTranslation();
  const { findPerson, getShortName } = useDirectory();
  const owner = findPerson(journal.ownerPersonId);
  const { visibility } = journal;
  return (
    <Row wrap>
      <Avatar person={owner} size={26} />
      <PersonName person={owner} variant="captionStrong" shortName={owner && getShortName(owner)} />
      <Text variant="caption" color="textMuted">
        {formatRelativeTime(t, journal.updatedAt)}
      </Text>
      {visibility !== 'shared' && (
        <Tag {...VISIBILITY_APPEARANCES[visibility]} label={t(`journals.visibilities.${visibility}`)} />
      )}
      {journal.isConflictCopy && <Tag icon="copy" tone="celebration" label={t('journals.conflictCopy')} />}
    </Row>
  );
}
