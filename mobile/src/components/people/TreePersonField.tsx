import { useState, type ReactNode } from 'react';
import type { Schemas } from '../../api/types';
import { useTreePeople } from '../../hooks/people/useTree';
import { FieldButton } from '../ui';
import { TreePersonPicker } from './TreePersonPicker';

interface TreePersonFieldProps {
  label: string;
  value: { id: string; name: string } | undefined;
  onChange(person: Schemas['Person']): void;
  isEligible?(person: Schemas['Person']): boolean;
}

/** Selects one person of the tree for whom `isEligible` returns true. */
export function TreePersonField({ label, value, onChange, isEligible = () => true }: TreePersonFieldProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const people = useTreePeople(isOpen);
  return (
    <>
      <FieldButton label={label} text={value?.name} onPress={() => setIsOpen(true)} />
      <TreePersonPicker
        title={label}
        people={isOpen ? people.filter(isEligible) : []}
        selectedId={value?.id}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        onPick={onChange}
      />
    </>
  );
}
