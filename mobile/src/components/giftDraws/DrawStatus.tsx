import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { useShortNames } from '../../hooks/people/useShortNames';
import { useIsRowNarrow } from '../../hooks/useIsRowNarrow';
import { useAccount, useMembership } from '../../hooks/useSession';
import { useIsTextLarge } from '../../theme';
import { Button, HeroCard, Icon, ListGroup, ListRow, Row, Stack, Text } from '../ui';

interface DrawBannerProps {
  title: string;
  message: string;
  action?: { label: string; onPress(): void };
}

function DrawBanner({ title, message, action }: DrawBannerProps): ReactNode {
  const isActionInline = !useIsRowNarrow();
  const isTextLarge = useIsTextLarge();
  const button = action && <Button {...action} variant="outline" size="small" />;
  return (
    <HeroCard>
      <Row gap="md">
        {!isTextLarge && <Icon name="gift" size={26} color="onPrimary" />}
        <Stack gap="none" grow>
          <Text variant="title" color="onPrimary">
            {title}
          </Text>
          <Text variant="caption" color="onPrimary">
            {message}
          </Text>
        </Stack>
        {isActionInline && button}
      </Row>
      {!isActionInline && button}
    </HeroCard>
  );
}

/** Renders the status of the gift draw of `event`, with the viewer's next action. */
export function DrawStatus({ event }: { event: Schemas['Event'] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatNames = useShortNames();
  const ownPersonId = useMembership().personId;
  const isHost = event.hostIds.includes(useAccount().id);
  const { draw, id: eventId } = event;
  const openDraw = (): void => navigation.navigate('GiftDraw', { eventId });
  const openMatch = (personId: string): void => navigation.navigate('GiftMatch', { eventId, personId });

  if (!draw) {
    return (
      <DrawBanner
        title={t('giftDraws.notDrawn')}
        message={t('giftDraws.notDrawnMessage')}
        action={isHost ? { label: t('giftDraws.draw'), onPress: openDraw } : undefined}
      />
    );
  }

  const ownState = draw.ownGivers.find((giver) => giver.personId === ownPersonId)?.state;
  const managedGivers = draw.ownGivers.filter((giver) => giver.personId !== ownPersonId);
  return (
    <>
      <DrawBanner
        title={t(ownState === 'changed' ? 'giftDraws.changed' : 'giftDraws.drawn')}
        message={t(ownState ? 'giftDraws.drawnMessage' : 'giftDraws.notInDraw')}
        action={ownState && { label: t(`giftDraws.openMatch.${ownState}`), onPress: () => openMatch(ownPersonId) }}
      />
      {(isHost || managedGivers.length > 0) && (
        <ListGroup>
          {managedGivers.map(({ personId, state }) => (
            <ListRow
              key={personId}
              icon="gift"
              tone="celebration"
              title={t('giftDraws.managedMatch', { name: formatNames(personId) })}
              subtitle={t(`giftDraws.states.${state}`)}
              onPress={() => openMatch(personId)}
            />
          ))}
          {isHost && (
            <ListRow
              icon="shuffle"
              title={t('giftDraws.manage')}
              subtitle={t('giftDraws.revealedCount', {
                count: draw.revealedCount ?? 0,
                total: draw.participantIds.length,
              })}
              onPress={openDraw}
            />
          )}
        </ListGroup>
      )}
    </>
  );
}
