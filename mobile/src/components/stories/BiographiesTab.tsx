import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useBiographies } from '../../hooks/stories/useBiography';
import { sizes, spacing } from '../../theme';
import { EmptyState, GridSkeleton, QueryView } from '../ui';
import { useRefreshControl } from '../ui/useRefreshControl';
import { BiographyShelf } from './BiographyShelf';

export function BiographiesTab(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const biographies = useBiographies();
  const refreshControl = useRefreshControl(biographies.refetch);

  return (
    <ScrollView refreshControl={refreshControl} contentContainerStyle={styles.content}>
      <QueryView query={biographies} skeleton={<GridSkeleton columnCount={2} tileHeight={200} />}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon="book-open"
              title={t('stories.biographies.emptyTitle')}
              message={t('stories.biographies.emptyMessage')}
            />
          ) : (
            <BiographyShelf
              summaries={items}
              onOpen={({ person }) => navigation.navigate('Biography', { personId: person.id })}
            />
          )
        }
      </QueryView>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { padding: spacing.page, paddingBottom: sizes.fabClearance } });
