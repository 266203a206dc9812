import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../api/limits.generated';
import type { Schemas } from '../../api/types';
import { useItemDrafts } from '../../hooks/timeCapsules/useItemDrafts';
import { useHasUnsentChanges, useSealTimeCapsule } from '../../hooks/timeCapsules/useTimeCapsules';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useFeedback } from '../../hooks/useFeedback';
import { useWrite } from '../../hooks/useWrite';
import { formatDate, parseCalendarDate } from '../../utils/dates';
import { RoundButtonRow } from '../shared/RoundButtonRow';
import { Button, Card, HeaderAction, Notice, Row, Screen, SectionHeading, Text } from '../ui';
import { PendingTag } from '../writes/PendingTag';
import { CapsuleHeader } from './CapsuleHeader';
import { CapsuleItemContent } from './CapsuleItemContent';
import { DeleteCapsuleButton } from './DeleteCapsuleButton';
import { ItemDraftList } from './ItemDraftList';
import { findItemKind, ITEM_KINDS } from './itemKinds';

const PREVIEW_LINE_COUNT = 5;

function DraftItem({ timeCapsuleId, item }: { timeCapsuleId: string; item: Schemas['TimeCapsuleItem'] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runConfirmed = useConfirmedAction();
  const deletion = useWrite('deleteTimeCapsuleItem');
  const kind = findItemKind(item.media?.kind) ?? 'letter';

  async function removeItem(): Promise<void> {
    const question = {
      title: t('timeCapsules.removeItemTitle'),
      confirmLabel: t('common.remove'),
    };
    await runConfirmed(question, () =>
      deletion.submit({ path: { timeCapsuleItemId: item.id } }, { summary: item.text }),
    );
  }

  return (
    <Card>
      <CapsuleItemContent item={item} numberOfLines={PREVIEW_LINE_COUNT} />
      <PendingTag resourceId={item.id} />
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
  const hasUnsentChanges = useHasUnsentChanges(capsule);
  const hasItemDrafts = useItemDrafts(capsule).length > 0;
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
        <>
          {(hasItemDrafts || hasUnsentChanges) && (
            <Text variant="caption" color="textMuted" align="center">
              {t(hasItemDrafts ? 'timeCapsules.unfinished.sealNotice' : 'timeCapsules.unsentNotice')}
            </Text>
          )}
          <Button
            label={t('timeCapsules.seal')}
            icon="lock"
            isDisabled={items.length === 0 || hasUnsentChanges || hasItemDrafts}
            isLoading={sealing.isPending}
            onPress={sealCapsule}
          />
        </>
      }
    >
      <CapsuleHeader capsule={capsule} />
      <PendingTag resourceId={timeCapsuleId} />
      <ItemDraftList capsule={capsule} />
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
      <DeleteCapsuleButton capsule={capsule} />
    </Screen>
  );
}
