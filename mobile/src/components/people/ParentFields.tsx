import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ParentChoices } from '../../hooks/people/useParentChoices';
import { useTreePeople } from '../../hooks/people/useTree';
import { ListRow } from '../ui';
import { LinkField } from './LinkFields';
import { TreePersonPicker } from './TreePersonPicker';

export function ParentFields({ choices }: { choices: ParentChoices }): ReactNode {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const people = useTreePeople(isPickerOpen);
  const isEligible = ({ id, kind }: (typeof people)[number]): boolean =>
    kind !== 'pet' && choices.candidates.every(({ person }) => person.id !== id);
  return (
    <>
      <LinkField choices={choices} role="parent" title={t('people.managed.parentsHeading')}>
        <ListRow title={t('people.managed.otherParent')} icon="user-plus" onPress={() => setIsPickerOpen(true)} />
      </LinkField>
      <TreePersonPicker
        title={t('people.managed.parentsHeading')}
        people={isPickerOpen ? people.filter(isEligible) : []}
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        onPick={choices.addCandidate}
      />
    </>
  );
}
