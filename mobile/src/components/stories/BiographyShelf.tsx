import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../api/types';
import { createThemedStyles, radii, spacing, useIsTextLarge } from '../../theme';
import { BIOGRAPHY_TONES, getCoverGradient } from '../../utils/stories';
import { Avatar } from '../people/Avatar';
import { HeroCard, Row, Stack, Tag, Text, Touchable } from '../ui';

type Summary = Schemas['BiographySummary'];

function Book({ summary: { person, status, answerCount }, onPress }: { summary: Summary; onPress(): void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const statusLabel = t(`stories.statuses.${status}`);
  const memoryCount = t('stories.memoryCount', { count: answerCount });
  const isDraft = status === 'draft';
  const textColor = isDraft ? 'text' : 'onPrimary';
  return (
    <Touchable label={`${person.name}, ${statusLabel}, ${memoryCount}`} onPress={() => onPress()} style={styles.book}>
      <HeroCard gradient={isDraft ? ['surface', 'surface'] : getCoverGradient(person)} style={styles.cover}>
        <View style={[styles.spine, isDraft && styles.draftSpine]} />
        <Avatar person={person} size={72} ring={isDraft ? undefined : 'celebration'} />
        <Stack gap="none" style={styles.title}>
          <Text variant="bookHeading" color={textColor} align="center">
            {person.name}
          </Text>
          <Text variant="caption" color={textColor} align="center">
            {memoryCount}
          </Text>
        </Stack>
        <Tag label={statusLabel} tone={BIOGRAPHY_TONES[status]} />
      </HeroCard>
    </Touchable>
  );
}

/** Renders each biography as a book cover. Status "draft" has a plain cover. */
export function BiographyShelf({
  summaries,
  onOpen,
}: {
  summaries: Summary[];
  onOpen(summary: Summary): void;
}): ReactNode {
  const styles = useStyles();
  const width = useIsTextLarge() ? '100%' : '50%';
  return (
    <Row wrap gap="none" align="stretch" style={styles.shelf}>
      {summaries.map((summary) => (
        <View key={summary.id} style={[styles.slot, { width }]}>
          <Book summary={summary} onPress={() => onOpen(summary)} />
        </View>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  shelf: { margin: -spacing.md / 2 },
  slot: { padding: spacing.md / 2 },
  book: { flexGrow: 1 },
  cover: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.xl,
    paddingRight: spacing.sm,
    paddingVertical: spacing.xl,
    borderTopLeftRadius: radii.thumbnail / 2,
    borderBottomLeftRadius: radii.thumbnail / 2,
  },
  spine: { position: 'absolute', top: 0, bottom: 0, left: 0, width: spacing.md, backgroundColor: colors.highlight },
  draftSpine: { backgroundColor: colors.border },
  title: { flexGrow: 1, alignSelf: 'stretch' },
}));
