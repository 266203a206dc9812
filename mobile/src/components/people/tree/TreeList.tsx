import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Schemas } from '../../../api/types';
import { sizes } from '../../../theme';
import { Divider } from '../../ui';
import { PersonRow } from '../PersonRow';

type Person = Schemas['Person'];

const CLOSE_RELATIONS = ['self', 'partner', 'child', 'parent', 'sibling', 'grandchild', 'grandparent'];

function rankRelation({ relation }: Person): number {
  const index = CLOSE_RELATIONS.indexOf(relation);
  if (index >= 0) return index;
  return CLOSE_RELATIONS.length + (relation === 'relative' ? 1 : 0);
}

/** Everyone in the tree, closest first. */
export function TreeList({ people, onSelect }: { people: Person[]; onSelect(person: Person): void }): ReactNode {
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
      renderItem={({ item }) => <PersonRow person={item} onPress={() => onSelect(item)} />}
      ItemSeparatorComponent={Divider}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: sizes.fabClearance } });
