import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../api/limits.generated';
import type { Schemas } from '../../api/types';
import {
  useDeleteCapsuleItem,
  useQueuedCapsuleItems,
  useSealTimeCapsule,
} from '../../hooks/timeCapsules/useTimeCapsules';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useFeedback } from '../../hooks/useFeedback';
import { formatDate, parseCalendarDate } from '../../utils/dates';
import { RoundButtonRow } from '../shared/RoundButtonRow';
import { Button, Card, HeaderAction, ListGroup, Notice, Row, Screen, SectionHeading, Text } from '../ui';
import { QueuedWriteRow } from '../writes/QueuedWriteRow';
import { CapsuleHeader } from './CapsuleHeader';
import { CapsuleItemContent } from './CapsuleItemContent';
import { DeleteCapsuleButton } from './DeleteCapsuleButton';

const ITEM_KINDS = [
  { kind: 'letter', icon: 'edit-3' },
  { kind: 'photo', icon: 'image' },
  { kind: 'audio', icon: 'mic' },
  { kind: 'video', icon: 'video' },
] as const;

export type CapsuleItemKind = (typeof ITEM_KINDS)[number]['kind'];

const PREVIEW_LINE_COUNT = 5;

function DraftItem({ timeCapsuleId, item }: { timeCapsuleId: string; item: Schemas['TimeCapsuleItem'] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runConfirmed = useConfirmedAction();
  const deletion = useDeleteCapsuleItem();
  const kind = ITEM_KINDS.find((option) => option.kind === item.media?.kind)?.kind ?? 'letter';

  async function removeItem(): Promise<void> {
    const question = {
      title: t('timeCapsules.removeItemTitle'),
      confirmLabel: t('common.remove'),
    };
    await runConfirmed(question, () => deletion.mutateAsync({ path: { timeCapsuleItemId: item.id } }));
  }

  return (
    <Card>
      <CapsuleItemContent item={item} numberOfLines={PREVIEW_LINE_COUNT} />
      <Row wrap justify="flex-end">
        <Button label={t('common.remove')} variant="dangerText" size="small" onPress={removeItem} />
        <Button
          label={t('common.edit')}
          variant="secondary"
          size="small"
          onPress={() => navigation.navigate('TimeCapsuleItem', { timeCapsuleId, kind, item })}
        />
      </Row>
    </Card>
  );
}

export function DraftCapsule({ capsule }: { capsule: Schemas['TimeCapsule'] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirm, showError } = useFeedback();
  const sealing = useSealTimeCapsule();
  const queuedWrites = useQueuedCapsuleItems(capsule);
  const { id: timeCapsuleId, items } = capsule;

  async function sealCapsule(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('timeCapsules.sealTitle', { date: formatDate(parseCalendarDate(capsule.unlockDate)) }),
      message: t('timeCapsules.sealMessage'),
      confirmLabel: t('timeCapsules.sealConfirm'),
    });
    if (isConfirmed) sealing.mutate({ path: { timeCapsuleId } }, { onError: showError });
  }

  return (
    <Screen
      title={t('timeCapsules.singular')}
      headerRight={
        <HeaderAction label={t('common.edit')} onPress={() => navigation.navigate('TimeCapsuleForm', { capsule })} />
      }
      footer={
        <Button
          label={t('timeCapsules.seal')}
          icon="lock"
          isDisabled={items.length === 0 || queuedWrites.length > 0}
          isLoading={sealing.isPending}
          onPress={sealCapsule}
        />
      }
    >
      <CapsuleHeader capsule={capsule} />
      {items.length < LIMITS.capsuleItemCount ? (
        <Card>
          <Text role="heading" variant="rowTitle" align="center">
            {t('timeCapsules.addHeading')}
          </Text>
          <RoundButtonRow
            buttons={ITEM_KINDS.map(({ kind, icon }) => ({
              icon,
              label: t(`timeCapsules.addKinds.${kind}`),
              isMain: kind === 'letter' && items.length === 0,
              onPress: () => navigation.navigate('TimeCapsuleItem', { timeCapsuleId, kind }),
            }))}
          />
        </Card>
      ) : (
        <Notice message={t('timeCapsules.full', { limit: LIMITS.capsuleItemCount })} />
      )}
      {items.length > 0 && <SectionHeading title={t('timeCapsules.contents', { count: items.length })} />}
      {items.map((item) => (
        <DraftItem key={item.id} timeCapsuleId={timeCapsuleId} item={item} />
      ))}
      {queuedWrites.map((write) => (
        <ListGroup key={write.id}>
          <QueuedWriteRow write={write} />
        </ListGroup>
      ))}
      <DeleteCapsuleButton capsule={capsule} />
    </Screen>
  );
}
