import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import type { Schemas } from '../../api/types';
import { createThemedStyles, radii, shadows, spacing, useIsScreenShort } from '../../theme';
import { Pager } from '../media/Pager';
import { PagerControls } from '../media/PagerControls';
import { Stack } from '../ui';
import { getCardPalette } from './cardStyle';
import { EntryContent } from './EntryContent';
import { EntrySignature } from './EntrySignature';

function EntryPage({ cardId, entry }: { cardId: string; entry: Schemas['CardEntry'] }): ReactNode {
  const styles = useStyles();
  const isScreenShort = useIsScreenShort();
  return (
    <ScrollView contentContainerStyle={styles.page} showsVerticalScrollIndicator={false}>
      <View>
        <View style={[styles.sheet, styles.backSheet, { transform: [{ rotate: '4deg' }] }]} />
        <View style={[styles.sheet, styles.backSheet, { transform: [{ rotate: '-4deg' }] }]} />
        <Stack style={[styles.sheet, styles.frontSheet]}>
          <Stack justify="center" style={[!entry.media && styles.message, { minHeight: isScreenShort ? 140 : 280 }]}>
            <EntryContent entry={entry} isLarge />
          </Stack>
          <EntrySignature cardId={cardId} entry={entry} avatarSize={38} />
        </Stack>
      </View>
    </ScrollView>
  );
}

/** Renders the entries of `card` in a `Pager`, one per page. */
export function EntryPages({ card }: { card: Schemas['BirthdayCard'] }): ReactNode {
  const [requestedIndex, setIndex] = useState(0);
  const { entries } = card;
  const index = Math.min(requestedIndex, entries.length - 1);
  return (
    <>
      <Pager
        items={entries}
        index={index}
        onIndexChange={setIndex}
        renderPage={(entry) => <EntryPage cardId={card.id} entry={entry} />}
      />
      <PagerControls
        index={index}
        pageCount={entries.length}
        onIndexChange={setIndex}
        color={getCardPalette(card).text}
        buttonBackground="surface"
      />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  page: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.xxxl, paddingVertical: spacing.xl },
  sheet: { borderRadius: radii.card, backgroundColor: colors.surface },
  backSheet: { position: 'absolute', inset: 0, borderWidth: 1, borderColor: colors.border, boxShadow: shadows.card },
  frontSheet: { padding: spacing.card, paddingBottom: spacing.sm, boxShadow: shadows.raised },
  message: { padding: spacing.sm },
}));
