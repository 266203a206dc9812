import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../api/limits.generated';
import { DrawParticipants } from '../../components/giftDraws/DrawParticipants';
import { DrawSummary } from '../../components/giftDraws/DrawSummary';
import { MissingGuardianNotice } from '../../components/giftDraws/MissingGuardianNotice';
import { Button, ErrorNotice, ListGroup, PortraitSkeleton, QueryView, Screen, SwitchRow } from '../../components/ui';
import { useEvent } from '../../hooks/events/useEvents';
import { useDrawActions } from '../../hooks/giftDraws/useGiftDraw';
import { useShortNames } from '../../hooks/people/useShortNames';
import { useFeedback } from '../../hooks/useFeedback';
import type { ScreenProps } from '../../navigation/routes';

export function GiftDrawScreen({ navigation, route }: ScreenProps<'GiftDraw'>): ReactNode {
  const { t } = useTranslation();
  const { eventId } = route.params;
  const { confirm, showToast } = useFeedback();
  const formatNames = useShortNames();
  const query = useEvent(eventId);
  const { draw: drawing } = useDrawActions();
  const draw = query.data?.draw;
  const canDraw = query.data !== undefined && (draw?.canRedraw ?? true);
  const goingCount = query.data?.guests.filter(({ answer }) => answer === 'yes').length ?? 0;
  const excludedPersonIds = query.data?.guestIdsWithoutGuardian ?? [];
  const hasEnoughGuests = goingCount - excludedPersonIds.length >= LIMITS.minDrawParticipantCount;
  const [arePartnersExcluded, setArePartnersExcluded] = useState(draw?.arePartnersExcluded ?? false);

  async function drawNames(): Promise<void> {
    const question = {
      title: t('giftDraws.redrawTitle'),
      message: t('giftDraws.redrawMessage'),
      confirmLabel: t('giftDraws.redraw'),
    };
    const names = formatNames(...excludedPersonIds);
    const exclusionQuestion = {
      title: t('giftDraws.drawWithoutTitle', { names }),
      message: t('giftDraws.noGuardian', { names }),
      confirmLabel: t('giftDraws.drawWithout', { names }),
    };
    if (draw && !(await confirm(question))) return;
    if (excludedPersonIds.length > 0 && !(await confirm(exclusionQuestion))) return;
    drawing.mutate(
      { path: { eventId }, body: { arePartnersExcluded, excludedPersonIds } },
      {
        onSuccess() {
          showToast(t('giftDraws.drawnToast'));
          navigation.goBack();
        },
      },
    );
  }

  const footer = canDraw && (
    <>
      <ErrorNotice error={drawing.error} />
      <Button
        label={t(draw ? 'giftDraws.redraw' : 'giftDraws.drawNow')}
        icon="shuffle"
        isDisabled={!hasEnoughGuests}
        isLoading={drawing.isPending}
        onPress={drawNames}
      />
    </>
  );
  return (
    <Screen title={t('giftDraws.title')} footer={footer} onRefresh={query.refetch}>
      <QueryView query={query} skeleton={<PortraitSkeleton />}>
        {(event) => (
          <>
            <DrawSummary draw={event.draw} hasEnoughGuests={hasEnoughGuests} />
            <MissingGuardianNotice event={event} />
            {canDraw && (
              <ListGroup>
                <SwitchRow
                  icon="heart"
                  tone="accent"
                  title={t('giftDraws.excludePartners')}
                  subtitle={t('giftDraws.excludePartnersHint')}
                  value={arePartnersExcluded}
                  onChange={setArePartnersExcluded}
                />
              </ListGroup>
            )}
            <DrawParticipants event={event} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
