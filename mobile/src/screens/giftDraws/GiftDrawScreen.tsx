import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DrawParticipants } from '../../components/giftDraws/DrawParticipants';
import {
  Button,
  Card,
  ErrorNotice,
  ListGroup,
  Notice,
  QueryView,
  Screen,
  SwitchRow,
  Text,
  useFeedback,
} from '../../components/ui';
import { useEvent } from '../../hooks/events/useEvents';
import { useDrawActions } from '../../hooks/giftDraws/useGiftDraw';
import type { ScreenProps } from '../../navigation/routes';

export function GiftDrawScreen({ navigation, route }: ScreenProps<'GiftDraw'>): ReactNode {
  const { t } = useTranslation();
  const { eventId } = route.params;
  const { confirm, showToast } = useFeedback();
  const query = useEvent(eventId);
  const { draw: drawing } = useDrawActions();
  const draw = query.data?.draw;
  const canDraw = query.data !== undefined && (draw?.canRedraw ?? true);
  const [arePartnersExcluded, setArePartnersExcluded] = useState(draw?.arePartnersExcluded ?? false);

  async function drawNames(): Promise<void> {
    const question = {
      title: t('giftDraws.redrawTitle'),
      message: t('giftDraws.redrawMessage'),
      confirmLabel: t('giftDraws.redraw'),
    };
    if (draw && !(await confirm(question))) return;
    drawing.mutate(
      { path: { eventId }, body: { arePartnersExcluded } },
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
        isLoading={drawing.isPending}
        onPress={drawNames}
      />
    </>
  );
  return (
    <Screen title={t('giftDraws.title')} footer={footer} onRefresh={query.refetch}>
      <QueryView query={query}>
        {(event) => (
          <>
            <Card>
              <Text variant="heading">
                {draw
                  ? t('giftDraws.revealedCount', { count: draw.revealedCount ?? 0, total: draw.participantIds.length })
                  : t('giftDraws.ready')}
              </Text>
              <Text color="textMuted">{t(canDraw ? 'giftDraws.explanation' : 'giftDraws.lockedExplanation')}</Text>
              <Notice icon="eye-off" message={t('giftDraws.hostNotice')} />
            </Card>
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
