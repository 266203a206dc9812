import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useTree } from '../../hooks/people/useTree';
import { useBiographies } from '../../hooks/stories/useBiography';
import { spacing } from '../../theme';
import { BIOGRAPHY_TONES } from '../../utils/stories';
import { Avatar } from '../people/Avatar';
import { PersonName } from '../people/PersonName';
import { TreePersonPicker } from '../people/TreePersonPicker';
import { Button, EmptyState, ListGroup, ListRow, QueryView, Tag } from '../ui';
import { useRefreshControl } from '../ui/useRefreshControl';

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
      <QueryView query={biographies}>
        {({ items }) => (
          <>
            {items.length === 0 ? (
              <EmptyState
                icon="book-open"
                title={t('stories.biographies.emptyTitle')}
                message={t('stories.biographies.emptyMessage')}
              />
            ) : (
              <ListGroup>
                {items.map(({ person, status, answerCount }) => (
                  <ListRow
                    key={person.id}
                    title={`${person.name}, ${t(`stories.statuses.${status}`)}`}
                    titleContent={<PersonName person={person} />}
                    subtitle={t('stories.memoryCount', { count: answerCount })}
                    leading={<Avatar person={person} size={52} ring={person.isDeceased ? 'memorial' : undefined} />}
                    trailing={<Tag label={t(`stories.statuses.${status}`)} tone={BIOGRAPHY_TONES[status]} />}
                    onPress={() => openBiography(person)}
                  />
                ))}
              </ListGroup>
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
