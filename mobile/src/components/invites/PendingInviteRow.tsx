import { differenceInCalendarDays } from 'date-fns';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../api/limits.generated';
import type { Schemas } from '../../api/types';
import { useInviteLinkActions } from '../../hooks/invites/useInviteLinkActions';
import { useResendInvite } from '../../hooks/invites/useInvites';
import { useTree } from '../../hooks/people/useTree';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useFeedback } from '../../hooks/useFeedback';
import { useMembership } from '../../hooks/useSession';
import { useWrite } from '../../hooks/useWrite';
import { getCalledName } from '../../shared/names.generated';
import { Avatar } from '../people/Avatar';
import { ActionSheet, Button, ListRow, Text } from '../ui';
import { PendingTag } from '../writes/PendingTag';

export function PendingInviteRow({ invite }: { invite: Schemas['Invite'] }): ReactNode {
  const { t } = useTranslation();
  const { personId } = useMembership();
  const { showToast, showError } = useFeedback();
  const runConfirmed = useConfirmedAction();
  const { shareLink, copyLink } = useInviteLinkActions();
  const resendInvite = useResendInvite();
  const revokeInvite = useWrite('revokeInvite');
  const relatedPerson = useTree().data?.people.find(({ id }) => id === invite.relatedPersonId);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const request = { path: { inviteId: invite.id } };
  const isUnsent = invite.url === '';
  const title = invite.email ?? t('invites.personalLink');
  const relation = t(
    `invites.${invite.relatedPersonId === personId ? 'ownRelation' : 'otherRelation'}.${invite.relationType}`,
    { name: getCalledName(relatedPerson ?? { name: invite.relatedPersonName }) },
  );
  const validity =
    invite.status === 'expired'
      ? t('invites.expired')
      : t('invites.daysLeft', { count: differenceInCalendarDays(invite.expiresAt, new Date()) });

  function runLinkAction(action: (invite: Schemas['Invite']) => void): void {
    if (invite.status === 'pending') action(invite);
    else resendInvite.mutate(request, { onSuccess: action, onError: showError });
  }

  async function confirmRevocation(): Promise<void> {
    const question = {
      title: t('invites.revokeTitle'),
      message: t('invites.revokeMessage'),
      confirmLabel: t('invites.revokeConfirm'),
      cancelLabel: t('invites.keep'),
    };
    await runConfirmed(question, () => revokeInvite.submit(request, { summary: title }));
  }

  const resendMail = (): void =>
    resendInvite.mutate(request, {
      onSuccess: () => showToast(t('invites.resent', { days: LIMITS.inviteLifetimeDays })),
      onError: showError,
    });

  return (
    <>
      <ListRow
        title={title}
        titleContent={
          <Text variant="rowTitle" numberOfLines={2} ellipsizeMode="middle">
            {title}
          </Text>
        }
        subtitle={`${relation} · ${validity}`}
        icon="link"
        leading={invite.email ? <Avatar person={{ name: invite.email }} /> : undefined}
        onPress={isUnsent ? undefined : () => setIsMenuOpen(true)}
        action={
          isUnsent ? (
            <PendingTag resourceId={invite.id} />
          ) : (
            <Button
              label={t('invites.revoke')}
              accessibilityLabel={t('invites.revokeLabel', { name: title })}
              variant="dangerText"
              size="small"
              onPress={confirmRevocation}
            />
          )
        }
      />
      <ActionSheet
        title={title}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        actions={[
          invite.email !== null && { label: t('invites.resend'), icon: 'mail', onPress: resendMail },
          { label: t('invites.sendByText'), icon: 'share', onPress: () => runLinkAction(shareLink) },
          { label: t('invites.copyLink'), icon: 'copy', onPress: () => runLinkAction(copyLink) },
        ]}
      />
    </>
  );
}
