import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../api/limits.generated';
import type { Schemas } from '../../api/types';
import { useDecideAccessGrant } from '../../hooks/accessGrants/useAccessGrants';
import { useDirectory } from '../../hooks/people/useDirectory';
import { useFeedback } from '../../hooks/useFeedback';
import { getCalledName } from '../../shared/names.generated';
import { formatDate } from '../../utils/dates';
import { Avatar } from '../people/Avatar';
import { Button, Card, Notice, Row, Stack, Tag, Text } from '../ui';

const STATUS_APPEARANCES = {
  pending: { icon: 'help-circle', tone: 'celebration' },
  scheduled: { icon: 'clock', tone: 'memorial' },
  declined: { icon: 'slash', tone: 'neutral' },
} as const;

/** A grant that is not approved, with the decisions that the user can make on it. */
export function AccessRequestCard({ grant }: { grant: Schemas['AccessGrant'] }): ReactNode {
  const { t } = useTranslation();
  const { confirm, showToast, showError } = useFeedback();
  const { findPerson } = useDirectory();
  const decision = useDecideAccessGrant();
  const { status, approval } = grant;
  if (status === 'approved') return null;

  const values = {
    name: getCalledName(findPerson(grant.personId) ?? { name: grant.personName }),
    actorName: grant.actorName ?? t('common.someone'),
    secret: t(`accessGrants.secrets.${grant.secretType}.${grant.title === null ? 'hidden' : 'titled'}`, {
      title: grant.title ?? '',
      ownerName: grant.ownerName,
    }),
    date: grant.approvesAt ? formatDate(new Date(grant.approvesAt)) : '',
    days: LIMITS.objectionDays,
  };
  const isDelayed = approval === 'delayed';
  const canApprove = approval === 'immediate' || (isDelayed && status !== 'scheduled');
  const isSending = (isApproved: boolean): boolean =>
    decision.isPending && decision.variables.body.isApproved === isApproved;

  function decide(isApproved: boolean): void {
    const outcome = isDelayed ? 'scheduled' : 'approved';
    decision
      .mutateAsync({ path: { accessGrantId: grant.id }, body: { isApproved } })
      .then(() => showToast(t(`accessGrants.outcomes.${isApproved ? outcome : 'declined'}`, values)), showError);
  }

  // Only the owner can remove a reader, so anyone else's immediate approval is irreversible.
  async function approve(): Promise<void> {
    const question = {
      title: t('accessGrants.questions.pending', values),
      message: t('accessGrants.approveMessage'),
      confirmLabel: t('accessGrants.approve', values),
    };
    if (grant.isOwner || isDelayed || (await confirm(question))) decide(true);
  }

  return (
    <Card>
      <Row gap="md">
        <Avatar person={findPerson(grant.personId) ?? { name: grant.personName }} size={56} />
        <Stack gap="xs" grow>
          <Text variant="title">{grant.personName}</Text>
          <Row>
            <Tag {...STATUS_APPEARANCES[status]} label={t(`accessGrants.statuses.${status}`)} />
          </Row>
        </Stack>
      </Row>
      <Text variant="rowTitle">{t(`accessGrants.questions.${status}`, values)}</Text>
      <Text color="textMuted">{t(`accessGrants.reasons.${grant.reason}`, values)}</Text>
      {isDelayed && canApprove && <Notice tone="memorial" message={t('accessGrants.delayNotice', values)} />}
      {canApprove && (
        <Button
          label={t('accessGrants.approve', values)}
          variant={status === 'declined' ? 'secondary' : 'primary'}
          isLoading={isSending(true)}
          onPress={approve}
        />
      )}
      {status !== 'declined' && (
        <Button
          label={t(status === 'scheduled' ? 'accessGrants.object' : 'accessGrants.decline')}
          variant="outline"
          isLoading={isSending(false)}
          onPress={() => decide(false)}
        />
      )}
    </Card>
  );
}
