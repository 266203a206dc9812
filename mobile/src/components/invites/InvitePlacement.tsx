import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { useDirectory } from '../../hooks/people/useDirectory';
import { useTree } from '../../hooks/people/useTree';
import { Avatar } from '../people/Avatar';
import { PeoplePicker } from '../people/PeoplePicker';
import { Card, ChipRow, FieldButton, ListGroup, ListRow, Notice, SectionHeading, SelectField } from '../ui';

type RelationType = Schemas['Invite']['relationType'];

export interface Placement {
  choice: 'partner' | 'parent' | 'child' | 'other';
  relationType: RelationType;
  relatedPersonId?: string;
}

const CHOICES = ['partner', 'parent', 'child', 'other'] as const;
const RELATION_TYPES: RelationType[] = ['self', 'child', 'parent', 'partner'];

interface InvitePlacementProps {
  /** Undefined until the user selects one, because a default could create a wrong relationship. */
  placement: Placement | undefined;
  onChange(placement: Placement): void;
  error?: string;
}

/** Selects the invitee's `placement` in the tree. */
export function InvitePlacement({ placement, onChange, error }: InvitePlacementProps): ReactNode {
  const { t } = useTranslation();
  const { managedPeople } = useDirectory();
  const people = (useTree().data?.people ?? []).filter((person) => person.kind !== 'pet');
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const selectChoice = (value: Placement['choice']): void =>
    onChange({ choice: value, relationType: value === 'other' ? 'self' : value });
  const choices = (
    <ChipRow
      wrap
      options={CHOICES.map((value) => ({ value, label: t(`invites.choices.${value}`) }))}
      value={placement?.choice}
      onChange={selectChoice}
    />
  );
  if (!placement) {
    return (
      <>
        {choices}
        {error && <Notice tone="danger" icon="alert-circle" message={error} />}
      </>
    );
  }

  const { choice, relationType, relatedPersonId } = placement;
  const invitablePeople = people.filter(
    ({ id, kind, userId, isDeceased }) =>
      !userId && !isDeceased && (kind !== 'child' || managedPeople.some((child) => child.id === id)),
  );
  const existingRelatives = invitablePeople.filter((person) => person.relation === choice);
  const toggleRelative = (id: string): void =>
    id === relatedPersonId ? selectChoice(choice) : onChange({ choice, relationType: 'self', relatedPersonId: id });

  return (
    <>
      {choices}
      {existingRelatives.length > 0 && (
        <>
          <SectionHeading title={t('invites.alreadyInTree')} />
          <ListGroup>
            {existingRelatives.map((person) => (
              <ListRow
                key={person.id}
                title={person.name}
                leading={<Avatar person={person} />}
                selection={{ role: 'checkbox', isSelected: person.id === relatedPersonId }}
                onPress={() => toggleRelative(person.id)}
              />
            ))}
          </ListGroup>
        </>
      )}
      {choice === 'other' && (
        <Card>
          <SelectField
            label={t('invites.placement')}
            options={RELATION_TYPES.map((value) => ({ value, label: t(`invites.placements.${value}`) }))}
            value={relationType}
            onChange={(value) => onChange({ choice, relationType: value })}
          />
          <FieldButton
            label={t(`invites.relatedPerson.${relationType}`)}
            text={people.find(({ id }) => id === relatedPersonId)?.name}
            error={error}
            onPress={() => setIsPickerOpen(true)}
          />
        </Card>
      )}
      <PeoplePicker
        title={t(`invites.relatedPerson.${relationType}`)}
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        isSingleChoice
        people={relationType === 'self' ? invitablePeople : people}
        selectedIds={relatedPersonId ? [relatedPersonId] : []}
        onChange={([id]) => onChange({ ...placement, relatedPersonId: id })}
      />
    </>
  );
}
