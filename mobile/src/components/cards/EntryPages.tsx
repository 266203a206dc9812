import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import type { Schemas } from '../../api/types';
import { createThemedStyles, radii, shadows, spacing } from '../../theme';
import { Pager } from '../media/Pager';
import { IconButton, Row, Stack, Text } from '../ui';
import { getCardPalette } from './cardStyle';
import { EntryContent } from './EntryContent';
import { EntrySignature } from './EntrySignature';

function EntryPage({ cardId, entry }: { cardId: string; entry: Schemas['CardEntry'] }): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView contentContainerStyle={styles.page} showsVerticalScrollIndicator={false}>
      <View>
        <View style={[styles.sheet, styles.backSheet, { transform: [{ rotate: '4deg' }] }]} />
        <View style={[styles.sheet, styles.backSheet, { transform: [{ rotate: '-4deg' }] }]} />
        <Stack style={[styles.sheet, styles.frontSheet]}>
          <Stack justify="center" style={[styles.content, !entry.media && styles.message]}>
            <EntryContent entry={entry} isLarge />
          </Stack>
          <EntrySignature cardId={cardId} entry={entry} avatarSize={38} />
        </Stack>
      </View>
    </ScrollView>
  );
}

/** One entry a page, to swipe through or to step through with the arrows. */
export function EntryPages({ card }: { card: Schemas['BirthdayCard'] }): ReactNode {
  const { t } = useTranslation();
  const [requestedIndex, setIndex] = useState(0);
  const { entries } = card;
  const index = Math.min(requestedIndex, entries.length - 1);
  const { text } = getCardPalette(card);
  const arrowColors = { color: text, background: 'surface' } as const;
  return (
    <>
      <Pager
        items={entries}
        index={index}
        onIndexChange={setIndex}
        renderPage={(entry) => <EntryPage cardId={card.id} entry={entry} />}
      />
      {entries.length > 1 && (
        <Row justify="center" gap="xl">
          <IconButton
            {...arrowColors}
            icon="chevron-left"
            label={t('media.previous')}
            isDisabled={index === 0}
            onPress={() => setIndex(index - 1)}
          />
          <Text variant="label" color={text}>
            {t('media.position', { position: index + 1, count: entries.length })}
          </Text>
          <IconButton
            {...arrowColors}
            icon="chevron-right"
            label={t('media.next')}
            isDisabled={index === entries.length - 1}
            onPress={() => setIndex(index + 1)}
          />
        </Row>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  page: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.xxxl, paddingVertical: spacing.xxl },
  sheet: { borderRadius: radii.card, backgroundColor: colors.surface },
  backSheet: { position: 'absolute', inset: 0, borderWidth: 1, borderColor: colors.border, boxShadow: shadows.card },
  frontSheet: { padding: spacing.card, paddingBottom: spacing.sm, boxShadow: shadows.raised },
  content: { minHeight: 240 },
  message: { padding: spacing.sm },
}));
