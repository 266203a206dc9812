import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../../api/types';
import { createThemedStyles, radii, sizes, spacing } from '../../../theme';
import { Divider, EmptyState } from '../../ui';
import { PersonRow } from '../PersonRow';

type Person = Schemas['Person'];

const CLOSE_RELATIONS = ['self', 'partner', 'child', 'parent', 'sibling', 'grandchild', 'grandparent'];

function rankRelation({ relation }: Person): number {
  const index = CLOSE_RELATIONS.indexOf(relation);
  if (index >= 0) return index;
  return CLOSE_RELATIONS.length + (relation === 'relative' ? 1 : 0);
}

/** Lists `people`, closest relation first. */
export function TreeList({ people, onSelect }: { people: Person[]; onSelect(person: Person): void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const sortedPeople = useMemo(() => {
    const collator = new Intl.Collator();
    return [...people].sort(
      (first, second) => rankRelation(first) - rankRelation(second) || collator.compare(first.name, second.name),
    );
  }, [people]);

  return (
    <FlashList
      data={sortedPeople}
      keyExtractor={(person) => person.id}
      renderItem={({ item, index }) => (
        <View style={[styles.row, index === 0 && styles.firstRow, index === people.length - 1 && styles.lastRow]}>
          <PersonRow person={item} onPress={() => onSelect(item)} />
        </View>
      )}
      ItemSeparatorComponent={Divider}
      ListFooterComponent={
        people.length === 1 ? (
          <EmptyState icon="users" title={t('people.tree.startTitle')} message={t('people.tree.startHint')} />
        ) : null
      }
      contentContainerStyle={styles.content}
    />
  );
}

// The list is virtualized, so each row draws its own part of the card's background.
const useStyles = createThemedStyles(({ colors }) => ({
  content: { padding: spacing.page, paddingBottom: sizes.fabClearance },
  row: { backgroundColor: colors.surface },
  firstRow: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastRow: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
}));
