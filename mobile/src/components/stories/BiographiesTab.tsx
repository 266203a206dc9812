import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useTree } from '../../hooks/people/useTree';
import { useBiographies } from '../../hooks/stories/useBiography';
import { spacing } from '../../theme';
import { TreePersonPicker } from '../people/TreePersonPicker';
import { Button, EmptyState, GridSkeleton, QueryView } from '../ui';
import { useRefreshControl } from '../ui/useRefreshControl';
import { BiographyShelf } from './BiographyShelf';

export function BiographiesTab(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const biographies = useBiographies();
  const refreshControl = useRefreshControl(biographies.refetch);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const tree = useTree({ enabled: isPickerOpen });
  const openBiography = ({ id }: { id: string }): void => navigation.navigate('Biography', { personId: id });

  return (
    <ScrollView refreshControl={refreshControl} contentContainerStyle={styles.content}>
      <QueryView query={biographies} skeleton={<GridSkeleton columnCount={2} tileHeight={200} />}>
        {({ items }) => (
          <>
            {items.length === 0 ? (
              <EmptyState
                icon="book-open"
                title={t('stories.biographies.emptyTitle')}
                message={t('stories.biographies.emptyMessage')}
              />
            ) : (
              <BiographyShelf summaries={items} onOpen={openBiography} />
            )}
            <Button
              label={t('stories.biographies.start')}
              icon="plus"
              variant={items.length > 0 ? 'secondary' : 'primary'}
              onPress={() => setIsPickerOpen(true)}
            />
          </>
        )}
      </QueryView>
      <TreePersonPicker
        title={t('stories.biographies.whose')}
        people={tree.data?.people ?? []}
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        onPick={openBiography}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md, padding: spacing.page } });
