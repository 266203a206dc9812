import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Relation, RelativeLinks } from '../../hooks/people/useRelativeLinks';
import { ChipRow, ListGroup, ListRow, Notice, SectionHeading } from '../ui';
import { Avatar } from './Avatar';

export const COUPLE_STATUSES = ['married', 'partnered', 'former'] as const;

export function RelativeLinkFields({ relation, links }: { relation: Relation; links: RelativeLinks }): ReactNode {
  const { t } = useTranslation();
  const { candidates, selectedIds, coupleStatus } = links;
  return (
    <>
      {relation !== 'partner' && candidates.length > 0 && (
        <>
          <SectionHeading title={t(`people.relative.linkHeadings.${relation}`)} />
          <ListGroup>
            {candidates.map((person) => (
              <ListRow
                key={person.id}
                title={person.name}
                leading={<Avatar person={person} />}
                selection={{ role: 'checkbox', isSelected: selectedIds.includes(person.id) }}
                onPress={() => links.toggleCandidate(person.id)}
              />
            ))}
          </ListGroup>
        </>
      )}
      {relation === 'sibling' && selectedIds.length === 0 && (
        <Notice message={t('people.relative.unknownParentNotice')} />
      )}
      {coupleStatus && (
        <>
          <SectionHeading title={t('people.relative.coupleHeading')} />
          <ChipRow
            wrap
            options={COUPLE_STATUSES.map((value) => ({ value, label: t(`people.coupleStatuses.${value}`) }))}
            value={coupleStatus}
            onChange={links.setCoupleStatus}
          />
        </>
      )}
    </>
  );
}
