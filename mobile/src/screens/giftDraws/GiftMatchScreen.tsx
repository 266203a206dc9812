import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FallingConfetti, ScatteredConfetti } from '../../components/cards/Confetti';
import { GiftBox } from '../../components/giftDraws/GiftBox';
import { Avatar } from '../../components/people/Avatar';
import { Button, ErrorNotice, HeroCard, Notice, Screen, SectionHeading, Stack, Tag, Text } from '../../components/ui';
import { GiftIdeaSection } from '../../components/wishLists/GiftIdeaSection';
import { PersonWishLists } from '../../components/wishLists/PersonWishLists';
import { useEvent } from '../../hooks/events/useEvents';
import { useRevealMatch } from '../../hooks/giftDraws/useGiftDraw';
import { useDirectory } from '../../hooks/people/useDirectory';
import { useShortNames } from '../../hooks/people/useShortNames';
import { useMembership } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/routes';
import { playHaptic } from '../../utils/haptics';

const CONFETTI_HEIGHT = 180;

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

  const footer = !receiverId && (
    <>
      <ErrorNotice error={reveal.error} />
      <Button label={t('giftDraws.unwrapNow')} icon="gift" isLoading={reveal.isPending} onPress={revealMatch} />
    </>
  );
  return (
    <Stack grow gap="none">
      <Screen
        title={isOwnMatch ? t('giftDraws.ownMatch') : t('giftDraws.managedMatch', { name: names.giver })}
        footer={footer}
      >
        <HeroCard gradient={['celebrationTint', 'surface']} style={{ alignItems: 'center' }}>
          {receiverId && <ScatteredConfetti height={CONFETTI_HEIGHT} />}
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
        {receiverId ? (
          <>
            <SectionHeading title={t('wishLists.listsOf', names)} />
            <PersonWishLists personId={receiverId} />
            <GiftIdeaSection personId={receiverId} />
          </>
        ) : (
          <Notice icon="list" message={t('giftDraws.afterUnwrapping')} />
        )}
      </Screen>
      {receiverId && <FallingConfetti />}
    </Stack>
  );
}
