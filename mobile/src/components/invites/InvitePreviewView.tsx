import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isRetryable } from '../../api/errors';
import type { Schemas } from '../../api/types';
import { useInvitePreview, type InviteReference } from '../../hooks/invites/useInvites';
import { describeError } from '../../i18n';
import { spacing } from '../../theme';
import { Avatar } from '../people/Avatar';
import { CardSkeleton, EmptyState, HeroCard, QueryView, Text } from '../ui';

export function InviteCard({ invite }: { invite: Schemas['InvitePreview'] }): ReactNode {
  const { t } = useTranslation();
  return (
    <HeroCard
      gradient={['primaryTint', 'surface']}
      style={{ alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xxl }}
    >
      <Avatar person={{ name: invite.inviterName, photo: invite.inviterPhoto }} size={88} ring="surface" />
      <Text variant="heading" align="center">
        {t('invites.accept.title', invite)}
      </Text>
      <Text color="textMuted" align="center">
        {t('invites.accept.message', invite)}
      </Text>
    </HeroCard>
  );
}

/** An invite's card above `children`, or the reason why it cannot be used. */
export function InvitePreviewView({
  reference,
  children,
}: {
  reference: InviteReference;
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const preview = useInvitePreview(reference);
  if (preview.data === null || (preview.error && !isRetryable(preview.error))) {
    const message = preview.error ? describeError(t, preview.error) : t('common.goneMessage');
    return <EmptyState icon="mail" backIcon="clock" title={t('invites.accept.unusable')} message={message} />;
  }
  return (
    <QueryView query={preview} skeleton={<CardSkeleton cardCount={1} />}>
      {(invite) => (
        <>
          {invite && <InviteCard invite={invite} />}
          {children}
        </>
      )}
    </QueryView>
  );
}
