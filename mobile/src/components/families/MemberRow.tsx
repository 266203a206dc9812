import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { useRemoveMember, useSetMemberRole } from '../../hooks/families/useFamilies';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useFeedback } from '../../hooks/useFeedback';
import { useMembership } from '../../hooks/useSession';
import { formatRelation } from '../../utils/relations';
import { Avatar } from '../people/Avatar';
import { PersonName } from '../people/PersonName';
import { ActionSheet, ListRow, Tag } from '../ui';

/** Pressing the row opens the role and removal actions for an admin, and the profile of `member` for anyone else. */
export function MemberRow({ member, isOnlyAdmin }: { member: Schemas['Person']; isOnlyAdmin: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { familyId, personId, isAdmin } = useMembership();
  const { showError } = useFeedback();
  const runConfirmed = useConfirmedAction();
  const setMemberRole = useSetMemberRole();
  const removeMember = useRemoveMember();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const path = { familyId, userId: member.userId ?? '' };
  const openProfile = (): void => navigation.navigate('PersonProfile', { personId: member.id });

  async function confirmRemoval(): Promise<void> {
    const question = {
      title: t('families.settings.removeTitle', { name: member.name }),
      message: t('families.settings.removeMessage'),
    };
    await runConfirmed({ ...question, confirmLabel: t('common.remove') }, () => removeMember.mutateAsync({ path }));
  }

  return (
    <>
      <ListRow
        title={member.name}
        titleContent={<PersonName person={member} />}
        subtitle={formatRelation(t, member.relation)}
        leading={<Avatar person={member} />}
        trailing={member.isAdmin ? <Tag label={t('families.settings.admin')} /> : undefined}
        onPress={isAdmin ? () => setIsMenuOpen(true) : openProfile}
      />
      <ActionSheet
        title={member.name}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        actions={[
          { label: t('families.settings.viewProfile'), icon: 'user', onPress: openProfile },
          !isOnlyAdmin && {
            label: t(member.isAdmin ? 'families.settings.demote' : 'families.settings.promote'),
            icon: 'key',
            onPress: () => setMemberRole.mutate({ path, body: { isAdmin: !member.isAdmin } }, { onError: showError }),
          },
          member.id !== personId && {
            label: t('families.settings.remove'),
            icon: 'user-x',
            tone: 'danger',
            onPress: confirmRemoval,
          },
        ]}
      />
    </>
  );
}
