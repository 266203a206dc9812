import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTreePeople } from '../../hooks/people/useTree';
import { TreePersonPicker } from '../people/TreePersonPicker';
import { FloatingButton } from '../ui';

export function NewBiographyButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const people = useTreePeople(isPickerOpen);
  return (
    <>
      <FloatingButton icon="plus" label={t('stories.biographies.start')} onPress={() => setIsPickerOpen(true)} />
      <TreePersonPicker
        title={t('stories.biographies.whose')}
        people={people}
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        onPick={(person) => navigation.navigate('Biography', { personId: person.id })}
      />
    </>
  );
}
