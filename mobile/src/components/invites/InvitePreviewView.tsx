import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isRetryable } from '../../api/errors';
import type { Schemas } from '../../api/types';
import { useSwitchFamily } from '../../hooks/families/useFamilies';
import { useInvitePreview, type InviteReference } from '../../hooks/invites/useInvites';
import { useSession } from '../../hooks/useSession';
import { describeError } from '../../i18n';
import { spacing } from '../../theme';
import { ScatteredConfetti } from '../cards/Confetti';
import { Avatar } from '../people/Avatar';
import { EmptyState, HeroCard, ListGroup, ListRow, PortraitSkeleton, QueryView, SectionHeading, Text } from '../ui';

export function InviteCard({ invite }: { invite: Schemas['InvitePreview'] }): ReactNode {
  const { t } = useTranslation();
  return (
    <HeroCard
      gradient={['primaryTint', 'surface']}
      style={{ alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xxl }}
    >
      <ScatteredConfetti height={120} />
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

const HIGHLIGHTS = [
  { name: 'photos', icon: 'image', tone: 'primary' },
  { name: 'cards', icon: 'gift', tone: 'celebration' },
  { name: 'stories', icon: 'book-open', tone: 'memorial' },
] as const;

function Highlights(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeading title={t('invites.accept.highlightsHeading')} />
      <ListGroup>
        {HIGHLIGHTS.map(({ name, icon, tone }) => (
          <ListRow
            key={name}
            icon={icon}
            tone={tone}
            title={t(`invites.accept.highlights.${name}.title`)}
            subtitle={t(`invites.accept.highlights.${name}.text`)}
          />
        ))}
      </ListGroup>
    </>
  );
}

/** Renders the invite's preview above `children`, or its error if it cannot be accepted. */
export function InvitePreviewView({
  reference,
  isAccepting,
  children,
}: {
  reference: InviteReference;
  /** True from the tap on "Accept", when the new membership is the invite's result. */
  isAccepting?: boolean;
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const preview = useInvitePreview(reference);
  const switchFamily = useSwitchFamily();
  const membership = useSession(({ account }) =>
    account?.memberships.find(({ familyId }) => familyId === preview.data?.familyId),
  );
  if (membership && !isAccepting) {
    const openFamily = (): void => {
      switchFamily(membership.familyId);
      navigation.goBack();
    };
    return (
      <EmptyState
        icon="check"
        backIcon="users"
        title={t('invites.accept.alreadyMemberTitle', membership)}
        message={t('invites.accept.alreadyMemberMessage')}
        action={{ label: t('invites.accept.openFamily'), onPress: openFamily }}
      />
    );
  }
  if (preview.data === null || (preview.error && !isRetryable(preview.error))) {
    const message = preview.error ? describeError(t, preview.error) : t('common.goneMessage');
    const action = {
      label: t('invites.accept.useAnother'),
      onPress: () => navigation.dispatch(StackActions.replace('JoinFamily')),
    };
    return (
      <EmptyState icon="mail" backIcon="clock" title={t('invites.accept.unusable')} message={message} action={action} />
    );
  }
  return (
    <QueryView query={preview} skeleton={<PortraitSkeleton />}>
      {(invite) => (
        <>
          {invite && <InviteCard invite={invite} />}
          {children}
          <Highlights />
        </>
      )}
    </QueryView>
  );
}
