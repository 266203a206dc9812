import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { LinkChoices } from '../../hooks/people/useLinkChoices';
import type { LinkCandidate } from '../../utils/linkCandidates';
import { ChipRow, ListGroup, ListRow, SectionHeading } from '../ui';
import { Avatar } from './Avatar';

export const COUPLE_STATUSES = ['married', 'partnered', 'former'] as const;

export type CoupleStatus = (typeof COUPLE_STATUSES)[number];

interface LinkFieldProps {
  choices: LinkChoices;
  role: LinkCandidate['role'];
  title?: string;
  /** A last row of the list. */
  children?: ReactNode;
}

/** The checkboxes of the candidates that have `role`. */
export function LinkField({ choices, role, title, children }: LinkFieldProps): ReactNode {
  const { t } = useTranslation();
  const candidates = choices.candidates.filter((candidate) => candidate.role === role);
  const selectedIds = choices.listSelectedIds(role);
  if (candidates.length === 0) return null;
  return (
    <>
      <SectionHeading title={title ?? t(`people.relative.linkHeadings.${role}`)} />
      <ListGroup>
        {candidates.map((candidate) => (
          <ListRow
            key={candidate.person.id}
            title={candidate.person.name}
            leading={<Avatar person={candidate.person} />}
            selection={{ role: 'checkbox', isSelected: selectedIds.includes(candidate.person.id) }}
            onPress={() => choices.toggleCandidate(candidate)}
          />
        ))}
        {children}
      </ListGroup>
    </>
  );
}

export function CoupleStatusField({
  value,
  onChange,
}: {
  value: CoupleStatus;
  onChange(status: CoupleStatus): void;
}): ReactNode {
  const { t } = useTranslation();
  const options = COUPLE_STATUSES.map((status) => ({ value: status, label: t(`people.coupleStatuses.${status}`) }));
  return (
    <>
      <SectionHeading title={t('people.relative.coupleHeading')} />
      <ChipRow wrap options={options} value={value} onChange={onChange} />
    </>
  );
}
