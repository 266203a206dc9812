import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GiftBox } from '../../components/giftDraws/GiftBox';
import { Avatar } from '../../components/people/Avatar';
import { Button, ErrorNotice, HeroCard, Screen, SectionHeading, Tag, Text } from '../../components/ui';
import { GiftIdeaSection } from '../../components/wishLists/GiftIdeaSection';
import { PersonWishLists } from '../../components/wishLists/PersonWishLists';
import { useEvent } from '../../hooks/events/useEvents';
import { useRevealMatch } from '../../hooks/giftDraws/useGiftDraw';
import { useDirectory } from '../../hooks/people/useDirectory';
import { useShortNames } from '../../hooks/people/useShortNames';
import { useMembership } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/routes';
import { playHaptic } from '../../utils/haptics';

export function GiftMatchScreen({ route }: ScreenProps<'GiftMatch'>): ReactNode {
  const { t } = useTranslation();
  const { eventId, personId } = route.params;
  const { findPerson } = useDirectory();
  const formatNames = useShortNames();
  const isOwnMatch = useMembership().personId === personId;
  const budgetNote = useEvent(eventId).data?.budgetNote;
  const reveal = useRevealMatch();
  const receiverId = reveal.data?.receiverPersonId;
  const names = { giver: formatNames(personId), name: receiverId ? formatNames(receiverId) : '' };

  function revealMatch(): void {
    reveal.mutate({ path: { eventId }, body: { personId } }, { onSuccess: () => playHaptic('success') });
  }

  return (
    <Screen title={isOwnMatch ? t('giftDraws.ownMatch') : t('giftDraws.managedMatch', { name: names.giver })}>
      <HeroCard gradient={['celebrationTint', 'surface']} style={{ alignItems: 'center' }}>
        <GiftBox isOpen={receiverId !== undefined}>
          <Avatar person={findPerson(receiverId)} size={132} ring="celebration" />
        </GiftBox>
        <Text variant="heading" color="onCelebration" align="center" aria-live="polite">
          {receiverId
            ? t(isOwnMatch ? 'giftDraws.ownReceiver' : 'giftDraws.managedReceiver', names)
            : t('giftDraws.wrappedTitle')}
        </Text>
        <Text color="textMuted" align="center">
          {t(receiverId ? 'giftDraws.keepSecret' : 'giftDraws.wrappedMessage')}
        </Text>
        {budgetNote ? <Tag tone="celebration" icon="tag" label={t('giftDraws.budget', { budgetNote })} /> : null}
      </HeroCard>
      <ErrorNotice error={reveal.error} />
      {receiverId ? (
        <>
          <SectionHeading title={t('wishLists.listsOf', names)} />
          <PersonWishLists personId={receiverId} />
          <GiftIdeaSection personId={receiverId} />
        </>
      ) : (
        <Button label={t('giftDraws.unwrapNow')} icon="gift" isLoading={reveal.isPending} onPress={revealMatch} />
      )}
    </Screen>
  );
}
