import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { isLocalFile } from '../../api/upload';
import { useItemDrafts, type ItemDraft } from '../../hooks/timeCapsules/useItemDrafts';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { convertToMedia } from '../../sync/items';
import { MediaView } from '../media/MediaView';
import { Button, Card, Row, Tag, Text } from '../ui';
import { findItemKind } from './itemKinds';

const PREVIEW_LINE_COUNT = 5;

function ItemDraftCard({ capsule, draft }: { capsule: Schemas['TimeCapsule']; draft: ItemDraft }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runConfirmed = useConfirmedAction();
  const item = capsule.items.find(({ id }) => id === draft.id);
  const kind = item ? (findItemKind(item.media?.kind) ?? 'letter') : findItemKind(draft.id);
  const canContinue = capsule.status === 'draft' && kind !== undefined;

  const discardDraft = (): Promise<void> =>
    runConfirmed(
      { title: t('timeCapsules.unfinished.discardTitle'), confirmLabel: t('timeCapsules.unfinished.discard') },
      async () => draft.discard(),
    );

  return (
    <Card>
      <Row>
        <Tag icon="edit-2" tone="celebration" label={t('timeCapsules.unfinished.tag')} />
      </Row>
      {draft.media && <MediaView media={isLocalFile(draft.media) ? convertToMedia(draft.media) : draft.media} />}
      {draft.text !== '' && (
        <Text selectable variant="bookBody" numberOfLines={canContinue ? PREVIEW_LINE_COUNT : undefined}>
          {draft.text}
        </Text>
      )}
      <Row wrap justify="flex-end">
        <Button label={t('timeCapsules.unfinished.discard')} variant="dangerText" size="small" onPress={discardDraft} />
        {canContinue && (
          <Button
            label={t('timeCapsules.unfinished.finish')}
            size="small"
            onPress={() => navigation.navigate('TimeCapsuleItem', { timeCapsuleId: capsule.id, kind, item })}
          />
        )}
      </Row>
    </Card>
  );
}

/** What the user began for `capsule` on this phone and did not put in. After sealing it can only be read and copied. */
export function ItemDraftList({ capsule }: { capsule: Schemas['TimeCapsule'] }): ReactNode {
  return useItemDrafts(capsule).map((draft) => <ItemDraftCard key={draft.id} capsule={capsule} draft={draft} />);
}
