import { useState, type ReactNode } from 'react';
import { useShortNames } from '../../hooks/people/useShortNames';
import { FieldButton } from '../ui';
import { PeoplePicker, type PickablePerson } from './PeoplePicker';

interface PeopleFieldProps {
  label: string;
  people: PickablePerson[];
  /** Person ids. */
  value: string[];
  onChange(personIds: string[]): void;
  hint?: string;
  error?: string;
}

export function PeopleField({ label, people, value, onChange, hint, error }: PeopleFieldProps): ReactNode {
  const formatNames = useShortNames();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <FieldButton
        label={label}
        icon="users"
        text={value.length > 0 ? formatNames(...value) : undefined}
        hint={hint}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      <PeoplePicker
        title={label}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        people={people}
        selectedIds={value}
        onChange={onChange}
      />
    </>
  );
}
