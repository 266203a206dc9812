import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api/types';
import { useOpenProfile, useRelativeActions } from '../../../hooks/people/usePersonActions';
import type { SheetAction } from '../../../hooks/sheetAction';
import { useConfirmedAction } from '../../../hooks/useConfirmedAction';
import { useFeedback } from '../../../hooks/useFeedback';
import { useWrite } from '../../../hooks/useWrite';
import { getCalledName } from '../../../shared/names.generated';
import { ActionSheet, IconButton, ListGroup, ListRow, SectionHeading } from '../../ui';
import { PersonRow } from '../PersonRow';
import { COUPLE_STATUSES } from '../LinkFields';

type Profile = Schemas['Profile'];
type Relative = Profile['relatives'][number];

const STEP_ORDER: Relative['step'][] = ['parent', 'partner', 'formerPartner', 'child'];

function useRelationshipActions(profile: Profile): (relative: Relative) => SheetAction[] {
  const { t } = useTranslation();
  const { showError } = useFeedback();
  const runConfirmed = useConfirmedAction();
  const update = useWrite('updateRelationship');
  const removal = useWrite('deleteRelationship');

  return ({ relationship, person }) => {
    const path = { relationshipId: relationship.id };
    const details = { summary: `${profile.name} – ${person.name}` };

    async function removeRelationship(): Promise<void> {
      const question = {
        title: t('people.links.removeTitle', { name: profile.name, otherName: person.name }),
        message: t('people.links.removeMessage'),
        confirmLabel: t('people.links.remove'),
      };
      await runConfirmed(question, () => removal.submit({ path }, details));
    }

    const otherStatuses = COUPLE_STATUSES.filter(
      (status) => relationship.coupleStatus && status !== relationship.coupleStatus,
    );
    return [
      ...otherStatuses.map((coupleStatus): SheetAction => ({
        label: t(`people.links.changeTo.${coupleStatus}`),
        icon: coupleStatus === 'former' ? 'more-horizontal' : 'heart',
        onPress: () => void update.submit({ path, body: { coupleStatus } }, details).catch(showError),
      })),
      { label: t('people.links.remove'), icon: 'scissors', tone: 'danger', onPress: removeRelationship },
    ];
  };
}

/** Lists the parents, partners and children of `profile`, with actions to add, edit and remove relationships. */
export function RelativeList({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const openProfile = useOpenProfile();
  const relativeActions = useRelativeActions(profile.id);
  const listRelationshipActions = useRelationshipActions(profile);
  const [sheet, setSheet] = useState<{ title: string; actions: SheetAction[] }>();
  const relatives = STEP_ORDER.flatMap((step) => profile.relatives.filter((relative) => relative.step === step));

  return (
    <>
      <SectionHeading
        title={t(profile.relation === 'self' ? 'people.links.ownHeading' : 'people.links.heading', {
          name: getCalledName(profile),
        })}
      />
      <ListGroup>
        {relatives.map((relative) => {
          const { person, relationship, step } = relative;
          const title = t('people.links.change', { name: person.name });
          return (
            <PersonRow
              key={relationship.id}
              person={person}
              pendingIds={[relationship.id]}
              subtitle={[
                t(`people.relations.${step}`),
                relationship.coupleStatus === 'married' && t('people.links.married'),
              ]
                .filter(Boolean)
                .join(' · ')}
              onPress={() => openProfile(person.id)}
              action={
                <IconButton
                  icon="more-horizontal"
                  color="textMuted"
                  label={title}
                  onPress={() => setSheet({ title, actions: listRelationshipActions(relative) })}
                />
              }
            />
          );
        })}
        <ListRow
          title={t('people.links.add')}
          icon="user-plus"
          onPress={() => setSheet({ title: t('people.links.add'), actions: relativeActions })}
        />
      </ListGroup>
      {sheet && <ActionSheet {...sheet} isOpen onClose={() => setSheet(undefined)} />}
    </>
  );
}
