import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Schemas } from '../../api/types';
import { useAccessRequests } from '../../hooks/accessGrants/useAccessGrants';
import { useJournals } from '../../hooks/journals/useJournals';
import { useMembership } from '../../hooks/useSession';
import { spacing } from '../../theme';
import { TEMPLATE_APPEARANCES } from '../../utils/journals';
import { AccessRequestsLink } from '../accessGrants/AccessRequestsLink';
import { MediaImage } from '../media/MediaImage';
import { PendingTag } from '../writes/PendingTag';
import {
  Card,
  EmptyState,
  IconTile,
  PagedList,
  Row,
  SkeletonBlock,
  SkeletonGroup,
  Stack,
  Text,
  Touchable,
} from '../ui';
import { JournalByline } from './JournalByline';

function JournalCard({ journal }: { journal: Schemas['JournalSummary'] }): ReactNode {
  const navigation = useNavigation();
  const { icon, tone } = TEMPLATE_APPEARANCES[journal.template];
  return (
    <Touchable label={journal.title} onPress={() => navigation.navigate('Journal', { journalId: journal.id })}>
      <Card isFlush>
        {journal.coverPhoto && <MediaImage media={journal.coverPhoto} size="display" style={styles.cover} />}
        <Stack gap="sm" style={styles.details}>
          <Row gap="md">
            {!journal.coverPhoto && <IconTile name={icon} tone={tone} />}
            <Text variant="bookHeading">{journal.title}</Text>
          </Row>
          {journal.excerpt !== '' && (
            <Text color="textMuted" numberOfLines={2}>
              {journal.excerpt}
            </Text>
          )}
          <JournalByline journal={journal} />
        </Stack>
      </Card>
    </Touchable>
  );
}

function JournalListSkeleton(): ReactNode {
  const card = (
    <Card isFlush>
      <SkeletonBlock height={200} radius={0} />
      <Stack style={styles.details}>
        <SkeletonBlock width="60%" height={18} />
        <SkeletonBlock height={12} />
        <SkeletonBlock width="40%" height={12} />
      </Stack>
    </Card>
  );
  return (
    <SkeletonGroup>
      {card}
      {card}
    </SkeletonGroup>
  );
}

/** Lists the journals visible to the user, filtered by `ownerPersonId` if it is set. */
export function JournalList({ ownerPersonId }: { ownerPersonId?: string }): ReactNode {
  const { t } = useTranslation();
  const journals = useJournals(ownerPersonId);
  const { personId } = useMembership();
  const canWrite = (ownerPersonId ?? personId) === personId;
  const requests = useAccessRequests().data?.filter(({ secretType }) => secretType === 'journal') ?? [];
  return (
    <PagedList
      query={journals}
      items={journals.data}
      renderItem={({ item }) => (
        <Stack gap="xs">
          <JournalCard journal={item} />
          <PendingTag resourceId={item.id} />
        </Stack>
      )}
      header={canWrite && requests.length > 0 && <AccessRequestsLink requests={requests} />}
      skeleton={<JournalListSkeleton />}
      empty={
        <EmptyState
          icon="edit-3"
          backIcon="coffee"
          title={t(canWrite ? 'journals.emptyTitle' : 'journals.noneSharedTitle')}
          message={t(canWrite ? 'journals.emptyMessage' : 'journals.noneSharedMessage')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ cover: { aspectRatio: 16 / 9 }, details: { padding: spacing.card } });
