import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Subject } from '../../hooks/stories/useSubject';
import { TreePersonField } from '../people/TreePersonField';

export function SubjectField({ subject, onChange }: { subject: Subject; onChange(personId: string): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <TreePersonField
      label={t('stories.subjectLabel')}
      value={subject.isSelf ? { id: subject.id, name: t('stories.myself') } : subject}
      onChange={(person) => onChange(person.id)}
    />
  );
}
