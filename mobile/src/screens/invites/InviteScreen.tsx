import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../api/limits.generated';
import type { ApiRequest, Schemas } from '../../api/types';
import { EmailField } from '../../components/accounts/CredentialFields';
import { InvitePlacement, type Placement } from '../../components/invites/InvitePlacement';
import { PendingInviteRow } from '../../components/invites/PendingInviteRow';
import { Avatar } from '../../components/people/Avatar';
import { LinkField } from '../../components/people/LinkFields';
import {
  Button,
  Card,
  ErrorNotice,
  ListGroup,
  ListRow,
  ListSkeleton,
  QueryView,
  Row,
  Screen,
  SectionHeading,
  Text,
} from '../../components/ui';
import { useInviteLinkActions } from '../../hooks/invites/useInviteLinkActions';
import { useInviteLinkChoices } from '../../hooks/invites/useInviteLinkChoices';
import { useCreateInvite, useEmailInvite, useInvitee, useSentInvites } from '../../hooks/invites/useInvites';
import { useFeedback } from '../../hooks/useFeedback';
import { useMembership } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/routes';

export function InviteScreen({ route }: ScreenProps<'Invite'>): ReactNode {
  const { t } = useTranslation();
  const { familyId } = useMembership();
  const { showToast } = useFeedback();
  const { shareLink, copyLink } = useInviteLinkActions();
  const sentInvites = useSentInvites();
  const createInvite = useCreateInvite();
  const emailInvite = useEmailInvite();
  const personId = route.params?.personId;
  const [placement, setPlacement] = useState<Placement | undefined>(
    personId ? { choice: 'other', relationType: 'self', relatedPersonId: personId } : undefined,
  );
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const { control, handleSubmit, reset } = useForm({ defaultValues: { email: '' } });
  const typedEmail = useWatch({ control, name: 'email' });
  const invitee = useInvitee(typedEmail);
  const isPlaced = placement !== undefined && (placement.choice !== 'other' || placement.relatedPersonId !== undefined);

  const { relationType, relatedPersonId } = placement ?? {};
  const choices = useInviteLinkChoices(isPlaced ? { relationType, relatedPersonId, email: typedEmail } : {});

  /** Returns undefined, and shows why, until the invitee is placed. */
  function prepareRequest(email?: string): ApiRequest<'createInvite'> | undefined {
    setHasSubmitted(true);
    if (!isPlaced || !relationType) return undefined;
    const links = { parentIds: choices.listSelectedIds('parent'), childIds: choices.listSelectedIds('child') };
    return { path: { familyId }, body: { email, relationType, relatedPersonId, ...links } };
  }

  function submitInvite(onSuccess: (invite: Schemas['Invite']) => void): void {
    const request = prepareRequest();
    if (request) createInvite.mutate(request, { onSuccess });
  }

  const sendByEmail = handleSubmit(async ({ email }) => {
    const request = prepareRequest(email);
    // `emailInvite.error` shows a refusal.
    const outcome = request && (await emailInvite.submit(request, { summary: email }).catch(() => undefined));
    if (outcome) reset();
    if (outcome?.status === 'sent') showToast(t('invites.sent', { email: email.trim() }));
  });

  return (
    <Screen title={t('invites.title')} onRefresh={sentInvites.refetch}>
      <Text variant="heading">{t('invites.question')}</Text>
      <InvitePlacement
        placement={placement}
        onChange={setPlacement}
        error={hasSubmitted && !isPlaced ? t(placement ? 'invites.choosePerson' : 'invites.chooseRelation') : undefined}
      />
      <LinkField choices={choices} role="parent" />
      <LinkField choices={choices} role="child" />
      <Card>
        <EmailField control={control} name="email" label={t('invites.email')} onSubmit={sendByEmail} />
        {invitee && (
          <ListRow title={invitee.name} subtitle={t('invites.onLinden')} leading={<Avatar person={invitee} />} />
        )}
        <ErrorNotice error={emailInvite.error ?? createInvite.error} />
        <Button label={t('invites.send')} icon="mail" isLoading={emailInvite.isPending} onPress={sendByEmail} />
        <Row wrap>
          <Button
            label={t('invites.sendByText')}
            icon="share"
            variant="secondary"
            size="small"
            style={{ flexGrow: 1 }}
            isDisabled={createInvite.isPending}
            onPress={() => submitInvite(shareLink)}
          />
          <Button
            label={t('invites.copyLink')}
            icon="copy"
            variant="secondary"
            size="small"
            style={{ flexGrow: 1 }}
            isDisabled={createInvite.isPending}
            onPress={() => submitInvite(copyLink)}
          />
        </Row>
        <Text variant="caption" color="textMuted" align="center">
          {t('invites.linkHint', { days: LIMITS.inviteLifetimeDays })}
        </Text>
      </Card>
      {sentInvites.data?.items.length !== 0 && (
        <>
          <SectionHeading title={t('invites.pending')} />
          <QueryView isCompact query={sentInvites} skeleton={<ListSkeleton rowCount={1} />}>
            {({ items }) => (
              <ListGroup>
                {items.map((invite) => (
                  <PendingInviteRow key={invite.id} invite={invite} />
                ))}
              </ListGroup>
            )}
          </QueryView>
        </>
      )}
    </Screen>
  );
}
