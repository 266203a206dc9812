import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../../api/errors';
import type { Schemas } from '../../api/types';
import { FallingConfetti, ScatteredConfetti } from '../../components/cards/Confetti';
import { GiftBox } from '../../components/giftDraws/GiftBox';
import { Avatar } from '../../components/people/Avatar';
import {
  Button,
  EmptyState,
  ErrorNotice,
  HeroCard,
  Notice,
  PortraitSkeleton,
  QueryView,
  Screen,
  SectionHeading,
  Stack,
  Tag,
  Text,
} from '../../components/ui';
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

interface MatchProps {
  event: Schemas['Event'];
  personId: string;
  title: string;
  state: Schemas['GiftDraw']['ownGivers'][number]['state'];
}

function Match({ event: { id: eventId, budgetNote }, personId, title, state }: MatchProps): ReactNode {
  const { t } = useTranslation();
  const { findPerson } = useDirectory();
  const formatNames = useShortNames();
  const isOwnMatch = useMembership().personId === personId;
  const reveal = useRevealMatch(eventId, personId, state);
  const [wasRevealedHere, setWasRevealedHere] = useState(false);
  const { receiverId } = reveal;
  const names = { giver: formatNames(personId), name: receiverId ? formatNames(receiverId) : '' };

  function celebrate(): void {
    playHaptic('success');
    setWasRevealedHere(true);
  }

  if (state === 'revealed' && !receiverId && !reveal.error) {
    return (
      <Screen title={title}>
        <PortraitSkeleton />
      </Screen>
    );
  }
  const footer = !receiverId && (
    <>
      <ErrorNotice error={reveal.error} />
      <Button
        label={t('giftDraws.unwrapNow')}
        icon="gift"
        isLoading={reveal.isPending}
        onPress={() => reveal.revealMatch(celebrate)}
      />
    </>
  );
  return (
    <Stack grow gap="none">
      <Screen title={title} footer={footer}>
        <HeroCard gradient={['celebrationTint', 'surface']} style={{ alignItems: 'center' }}>
          {receiverId && <ScatteredConfetti height={CONFETTI_HEIGHT} />}
          <GiftBox isOpen={receiverId !== undefined}>
            <Avatar person={findPerson(receiverId)} size={132} ring="celebration" />
          </GiftBox>
          <Text variant="heading" color="onCelebration" align="center" aria-live="polite">
            {receiverId
              ? t(isOwnMatch ? 'giftDraws.ownReceiver' : 'giftDraws.managedReceiver', names)
              : t(state === 'changed' ? 'giftDraws.changedTitle' : 'giftDraws.wrappedTitle')}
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
      {receiverId && wasRevealedHere && <FallingConfetti />}
    </Stack>
  );
}

export function GiftMatchScreen({ route }: ScreenProps<'GiftMatch'>): ReactNode {
  const { t } = useTranslation();
  const { eventId, personId } = route.params;
  const name = useShortNames()(personId);
  const title = useMembership().personId === personId ? t('giftDraws.ownMatch') : t('giftDraws.managedMatch', { name });
  const query = useEvent(eventId);
  const event = getErrorCode(query.error) === 'NOT_FOUND' ? undefined : query.data;
  const state = event?.draw?.ownGivers.find((giver) => giver.personId === personId)?.state;

  if (event && state) return <Match event={event} personId={personId} title={title} state={state} />;
  return (
    <Screen title={title}>
      <QueryView query={query} skeleton={<PortraitSkeleton />}>
        {() => <EmptyState icon="gift" title={t('giftDraws.noMatchTitle')} message={t('giftDraws.noMatchMessage')} />}
      </QueryView>
    </Screen>
  );
}
