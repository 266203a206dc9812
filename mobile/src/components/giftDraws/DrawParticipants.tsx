import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../api/limits.generated';
import type { Schemas } from '../../api/types';
import { useDrawActions } from '../../hooks/giftDraws/useGiftDraw';
import { useDirectory } from '../../hooks/people/useDirectory';
import { useShortNames } from '../../hooks/people/useShortNames';
import { useFeedback } from '../../hooks/useFeedback';
import { Avatar } from '../people/Avatar';
import { Button, ListGroup, ListRow, SectionHeading } from '../ui';

function ParticipantRow({
  personId,
  subtitle,
  action,
}: {
  personId: string;
  subtitle?: string;
  action?: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const person = useDirectory().findPerson(personId);
  return (
    <ListRow
      title={person?.name ?? t('common.someone')}
      subtitle={subtitle}
      leading={<Avatar person={person} size={40} />}
      action={action}
    />
  );
}

/** Lists the attending guests of `event` before the draw, and its participants and eligible guests after it. */
export function DrawParticipants({ event }: { event: Schemas['Event'] }): ReactNode {
  const { t } = useTranslation();
  const { confirm, showError } = useFeedback();
  const formatNames = useShortNames();
  const { addition, removal } = useDrawActions();
  const goingIds = event.guests
    .filter(({ personId, answer }) => answer === 'yes' && !event.guestIdsWithoutGuardian.includes(personId))
    .map((guest) => guest.personId);
  const participantIds = event.draw?.participantIds ?? goingIds;
  const lateIds = goingIds.filter((personId) => !participantIds.includes(personId));
  const removalMessage =
    participantIds.length > LIMITS.minDrawParticipantCount ? 'giftDraws.removeMessage' : 'giftDraws.cancelMessage';

  async function changeParticipant(change: 'add' | 'remove', personId: string): Promise<void> {
    const question = {
      title: t(`giftDraws.${change}Title`, { name: formatNames(personId) }),
      message: t(change === 'add' ? 'giftDraws.addMessage' : removalMessage),
      confirmLabel: t(`common.${change}`),
      isDestructive: change === 'remove',
    };
    if (!(await confirm(question))) return;
    await (change === 'add' ? addition : removal)
      .mutateAsync({ path: { eventId: event.id, personId } })
      .catch(showError);
  }

  function renderButton(change: 'add' | 'remove', personId: string): ReactNode {
    return (
      <Button
        label={t(`common.${change}`)}
        accessibilityLabel={`${t(`common.${change}`)} ${formatNames(personId)}`}
        variant={change === 'add' ? 'secondary' : 'dangerText'}
        size="small"
        isDisabled={addition.isPending || removal.isPending}
        onPress={() => changeParticipant(change, personId)}
      />
    );
  }

  if (participantIds.length === 0) return null;
  return (
    <>
      {lateIds.length > 0 && (
        <>
          <SectionHeading title={t('giftDraws.lateGuests')} />
          <ListGroup>
            {lateIds.map((personId) => (
              <ParticipantRow key={personId} personId={personId} action={renderButton('add', personId)} />
            ))}
          </ListGroup>
        </>
      )}
      <SectionHeading title={t('giftDraws.participants', { count: participantIds.length })} />
      <ListGroup>
        {participantIds.map((personId) => (
          <ParticipantRow
            key={personId}
            personId={personId}
            subtitle={goingIds.includes(personId) ? undefined : t('giftDraws.noLongerGoing')}
            action={event.draw && renderButton('remove', personId)}
          />
        ))}
      </ListGroup>
    </>
  );
}
