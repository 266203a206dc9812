import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api/types';
import { useDirectory } from '../../../hooks/people/useDirectory';
import { usePeopleMutation } from '../../../hooks/people/usePeople';
import { useConfirmedAction } from '../../../hooks/useConfirmedAction';
import { useFeedback } from '../../../hooks/useFeedback';
import { useAccount } from '../../../hooks/useSession';
import { formatRelation } from '../../../utils/relations';
import { Button, ListGroup, ListRow, SectionHeading } from '../../ui';
import { PersonRow } from '../PersonRow';
import { TreePersonPicker } from '../TreePersonPicker';

export function GuardianList({ profile }: { profile: Schemas['Profile'] }): ReactNode {
  const { t } = useTranslation();
  const { confirm, showError } = useFeedback();
  const runConfirmed = useConfirmedAction();
  const { members, findByUserId } = useDirectory();
  const accountId = useAccount().id;
  const addition = usePeopleMutation('addGuardian');
  const removal = usePeopleMutation('removeGuardian');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { id: personId, name, guardianIds } = profile;
  const guardians = guardianIds.flatMap((userId) => findByUserId(userId) ?? []);
  const candidates = members.filter((member) => !guardians.includes(member));

  async function addGuardian({ userId, name: guardianName }: Schemas['Person']): Promise<void> {
    const question = {
      title: t('people.guardians.addTitle', { guardianName }),
      message: t('people.guardians.addMessage', { name }),
      confirmLabel: t('people.guardians.add'),
    };
    if (userId && (await confirm(question))) addition.mutate({ path: { personId, userId } }, { onError: showError });
  }

  async function removeSelf(): Promise<void> {
    const question = {
      title: t('people.guardians.leaveTitle', { name }),
      message: t('people.guardians.leaveMessage'),
      confirmLabel: t('people.guardians.leave'),
    };
    await runConfirmed(question, () => removal.mutateAsync({ path: { personId, userId: accountId } }));
  }

  if (guardians.length === 0) return null;
  return (
    <>
      <SectionHeading title={t('people.guardians.heading')} />
      <ListGroup>
        {guardians.map((guardian) => (
          <PersonRow
            key={guardian.id}
            person={guardian}
            subtitle={
              guardian.relation === 'self'
                ? t('common.you')
                : t('people.profile.yourRelation', { relation: formatRelation(t, guardian.relation) })
            }
            action={
              guardian.userId === accountId &&
              guardians.length > 1 && (
                <Button label={t('people.guardians.leave')} size="small" variant="dangerText" onPress={removeSelf} />
              )
            }
          />
        ))}
        {guardianIds.includes(accountId) && candidates.length > 0 && (
          <ListRow title={t('people.guardians.add')} icon="shield" onPress={() => setIsPickerOpen(true)} />
        )}
      </ListGroup>
      <TreePersonPicker
        title={t('people.guardians.add')}
        people={candidates}
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        onPick={addGuardian}
      />
    </>
  );
}
