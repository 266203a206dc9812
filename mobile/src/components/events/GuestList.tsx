import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import type { RsvpAnswer } from '../../hooks/events/useEvents';
import { useDirectory } from '../../hooks/people/useDirectory';
import { useShortNames } from '../../hooks/people/useShortNames';
import { useIsRowNarrow } from '../../hooks/useIsRowNarrow';
import { useAccount } from '../../hooks/useSession';
import type { Tone } from '../../theme';
import { Avatar } from '../people/Avatar';
import { PersonName } from '../people/PersonName';
import { Icon, ListGroup, ListRow, Notice, SectionHeading, Sheet, Tag } from '../ui';

type Guest = Schemas['Guest'];

const ANSWERS = ['yes', 'maybe', 'no', 'none'] as const;
const ANSWER_TONES: Record<RsvpAnswer, Tone> = { yes: 'success', maybe: 'celebration', no: 'danger', none: 'neutral' };

interface GuestListProps {
  event: Schemas['Event'];
  onAnswer(personId: string, answer: RsvpAnswer): void;
}

function GuestRow({ guest, hostIds, onPress }: { guest: Guest; hostIds: string[]; onPress?(): void }): ReactNode {
  const { t } = useTranslation();
  const { findPerson, findByUserId } = useDirectory();
  const formatNames = useShortNames();
  const person = findPerson(guest.personId);
  const setter = findByUserId(guest.setBy);
  // The section heading repeats `guest.answer`, so a narrow row omits the tag.
  const hasTag = !useIsRowNarrow() && guest.answer !== 'none';
  const hostIndex = hostIds.indexOf(person?.userId ?? '');
  const notes = [
    hostIndex >= 0 && t(hostIndex === 0 ? 'events.host' : 'events.coHost'),
    setter && t('events.setBy', { name: formatNames(setter.id) }),
  ];
  return (
    <ListRow
      title={person?.name ?? t('common.someone')}
      titleContent={<PersonName person={person} />}
      subtitle={notes.filter(Boolean).join(' · ')}
      leading={<Avatar person={person} size={40} />}
      trailing={
        <>
          {hasTag && <Tag tone={ANSWER_TONES[guest.answer]} label={t(`events.answers.${guest.answer}`)} />}
          {onPress && <Icon name="chevron-down" size={18} color="textMuted" />}
        </>
      }
      onPress={onPress}
    />
  );
}

/** Renders the guests grouped by `answer`. A host can change any answer; a guardian, those of managed profiles. */
export function GuestList({ event, onAnswer }: GuestListProps): ReactNode {
  const { guests } = event;
  const { t } = useTranslation();
  const { managedPeople } = useDirectory();
  const formatNames = useShortNames();
  const isHost = event.hostIds.includes(useAccount().id);
  const [editedGuest, setEditedGuest] = useState<Guest>();
  const canAnswerFor = ({ personId }: Guest): boolean =>
    !event.isCancelled && (isHost || managedPeople.some((person) => person.id === personId));
  const groups = ANSWERS.map((answer) => ({ answer, members: guests.filter((guest) => guest.answer === answer) }));

  function selectAnswer(personId: string, answer: RsvpAnswer): void {
    setEditedGuest(undefined);
    onAnswer(personId, answer);
  }

  return (
    <>
      {isHost && !event.isCancelled && guests.length > 1 && <Notice icon="users" message={t('events.hostHint')} />}
      {groups
        .filter(({ members }) => members.length > 0)
        .map(({ answer, members }) => (
          <Fragment key={answer}>
            <SectionHeading
              title={t('events.guestGroup', { answer: t(`events.answers.${answer}`), count: members.length })}
            />
            <ListGroup>
              {members.map((guest) => (
                <GuestRow
                  key={guest.personId}
                  guest={guest}
                  hostIds={event.hostIds}
                  onPress={canAnswerFor(guest) ? () => setEditedGuest(guest) : undefined}
                />
              ))}
            </ListGroup>
          </Fragment>
        ))}
      {editedGuest && (
        <Sheet
          title={t('events.answerFor', { name: formatNames(editedGuest.personId) })}
          isOpen
          onClose={() => setEditedGuest(undefined)}
        >
          <ListGroup>
            {ANSWERS.map((answer) => (
              <ListRow
                key={answer}
                title={t(`events.answers.${answer}`)}
                selection={{ role: 'radio', isSelected: answer === editedGuest.answer }}
                onPress={() => selectAnswer(editedGuest.personId, answer)}
              />
            ))}
          </ListGroup>
        </Sheet>
      )}
    </>
  );
}
