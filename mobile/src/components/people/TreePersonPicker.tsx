import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { describePerson } from '../../utils/people';
import { PeoplePicker } from './PeoplePicker';

interface TreePersonPickerProps {
  title: string;
  people: Schemas['Person'][];
  selectedId?: string;
  isOpen: boolean;
  onClose(): void;
  onPick(person: Schemas['Person']): void;
}

/** Calls `onPick` with one person. Rows include the lifespan, to distinguish equal names. */
export function TreePersonPicker({ selectedId, onPick, ...props }: TreePersonPickerProps): ReactNode {
  const { t } = useTranslation();
  return (
    <PeoplePicker
      {...props}
      isSingleChoice
      selectedIds={selectedId ? [selectedId] : []}
      getSubtitle={(person) => describePerson(t, person)}
      onChange={([personId]) => props.people.filter((person) => person.id === personId).forEach(onPick)}
    />
  );
}
