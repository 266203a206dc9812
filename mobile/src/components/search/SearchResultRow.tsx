import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { useDirectory } from '../../hooks/people/useDirectory';
import { useOpenTarget } from '../../hooks/useOpenTarget';
import { createThemedStyles, type TextVariant } from '../../theme';
import { formatDate, parseCalendarDate } from '../../utils/dates';
import { formatRelation } from '../../utils/relations';
import { Avatar } from '../people/Avatar';
import { Card, ListRow, Text } from '../ui';

type SearchResult = Schemas['SearchResult'];
type Segments = Schemas['HighlightedText'];

const ICONS = {
  event: { name: 'calendar', tone: 'primary' },
  trip: { name: 'send', tone: 'accent' },
  journal: { name: 'book', tone: 'memorial' },
  message: { name: 'feather', tone: 'accent' },
} as const;

function joinSegments(segments: Segments): string {
  return segments.map(({ text }) => text).join('');
}

function HighlightedText({ segments, variant }: { segments: Segments; variant: TextVariant }): ReactNode {
  const styles = useStyles();
  if (segments.length === 0) return null;
  return (
    <Text variant={variant}>
      {segments.map(({ text, isMatch }, index) =>
        isMatch ? (
          <Text key={index} variant="rowTitle" color="onCelebration" style={styles.match}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

export function SearchResultRow({ result }: { result: SearchResult }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openTarget = useOpenTarget();
  const { type, title, excerpt, date, personId } = result;
  const person = useDirectory().findPerson(personId);
  const isFromWren = type === 'message' && personId === null;
  const details = [
    type === 'person'
      ? person && formatRelation(t, person.relation)
      : isFromWren
        ? t('messages.assistantName')
        : person?.name,
    date && formatDate(date.includes('T') ? new Date(date) : parseCalendarDate(date)),
  ];
  const icon = type === 'event' || type === 'trip' || type === 'journal' || isFromWren ? ICONS[type] : undefined;

  function openResult(): void {
    if (type !== 'message' || !date) return openTarget(result.target);
    navigation.navigate('Conversation', { conversationId: result.target.id, anchor: { id: result.id, sentAt: date } });
  }

  return (
    <Card isFlush>
      <ListRow
        title={[joinSegments(title), joinSegments(excerpt)].filter(Boolean).join(', ')}
        titleContent={
          <>
            <HighlightedText segments={title} variant="rowTitle" />
            <HighlightedText segments={excerpt} variant="body" />
          </>
        }
        subtitle={details.filter(Boolean).join(' · ')}
        icon={icon?.name}
        tone={icon?.tone}
        leading={!icon && <Avatar person={person ?? (type === 'person' ? { name: joinSegments(title) } : null)} />}
        onPress={openResult}
      />
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  match: { backgroundColor: colors.celebrationTint },
}));
