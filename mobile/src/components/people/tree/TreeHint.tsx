import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Schemas } from '../../../api/types';
import { sizes, spacing } from '../../../theme';
import { Button, Card, Stack, Text } from '../../ui';
import { TreePersonPicker } from '../TreePersonPicker';

interface TreeHintProps {
  /** The chart's only person, if it has just one. */
  lonePerson: Schemas['Person'] | undefined;
  unconnectedPeople: Schemas['Person'][];
  onFocus(personId: string): void;
}

/** The first step for a tree of one, and the way to people whom the chart cannot reach. */
export function TreeHint({ lonePerson, unconnectedPeople, onFocus }: TreeHintProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <Stack align="flex-start" style={styles.hint}>
      {lonePerson && lonePerson.kind !== 'pet' && (
        <Card style={styles.card}>
          <Text variant="label">{t('people.tree.startHint')}</Text>
          <Button
            label={t('people.add.parent')}
            size="small"
            variant="secondary"
            onPress={() => navigation.navigate('AddRelative', { personId: lonePerson.id, relation: 'parent' })}
          />
        </Card>
      )}
      {unconnectedPeople.length > 0 && (
        <Button
          label={t('people.tree.unconnected', { count: unconnectedPeople.length })}
          icon="users"
          size="small"
          variant="outline"
          onPress={() => setIsPickerOpen(true)}
        />
      )}
      <TreePersonPicker
        title={t('people.tree.unconnectedTitle')}
        people={unconnectedPeople}
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        onPick={(person) => onFocus(person.id)}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  hint: {
    position: 'absolute',
    top: spacing.md,
    left: spacing.md,
    // Clear of the zoom controls.
    right: sizes.touchTarget + spacing.xxl,
    pointerEvents: 'box-none',
  },
  card: { alignSelf: 'stretch' },
});
