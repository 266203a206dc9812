import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Schemas } from '../../../api/types';
import { spacing } from '../../../theme';
import { Button } from '../../ui';
import { TreePersonPicker } from '../TreePersonPicker';

interface UnconnectedPeopleButtonProps {
  people: Schemas['Person'][];
  onPick(personId: string): void;
}

/** Opens a picker of `people` who have no path to the focus person. */
export function UnconnectedPeopleButton({ people, onPick }: UnconnectedPeopleButtonProps): ReactNode {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  if (people.length === 0) return null;
  return (
    <>
      <Button
        label={t('people.tree.unconnected', { count: people.length })}
        icon="users"
        size="small"
        variant="outline"
        style={styles.button}
        onPress={() => setIsPickerOpen(true)}
      />
      <TreePersonPicker
        title={t('people.tree.unconnectedTitle')}
        people={people}
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        onPick={(person) => onPick(person.id)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', top: spacing.md, left: spacing.md, maxWidth: '75%' },
});
