import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { useDirectory } from '../../hooks/people/useDirectory';
import { useReportAction } from '../../hooks/reports/useReportAction';
import type { SheetAction } from '../../hooks/sheetAction';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useFeedback } from '../../hooks/useFeedback';
import { useWishItemActions } from '../../hooks/wishLists/useWishLists';
import { Tag } from '../ui';
import { ClaimButton } from './ClaimButton';
import { GiftRow } from './GiftRow';
import { ThanksSheet } from './ThanksSheet';

interface WishItemRowProps {
  list: Schemas['WishList'];
  item: Schemas['WishItem'] | Schemas['ClaimableWishItem'];
}

function renderStatus({ item }: Pick<WishItemRowProps, 'item'>, receivedLabel: string): ReactNode {
  if (item.isReceived) return <Tag tone="celebration" icon="check" label={receivedLabel} />;
  return 'claim' in item ? <ClaimButton type="wishItem" gift={item} claim={item.claim} /> : undefined;
}

export function WishItemRow({ list, item }: WishItemRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showError } = useFeedback();
  const runConfirmed = useConfirmedAction();
  const reportAction = useReportAction('wishItem', item.id);
  const isAdmin = useDirectory().me?.isAdmin === true;
  const { moveItem, setReceived, sendThanks, deleteItem } = useWishItemActions(list, item);
  const [isThanking, setIsThanking] = useState(false);
  const canEdit = list.role !== 'relative';
  const deleteQuestion = {
    title: t('wishLists.removeItemTitle'),
    message: item.title,
    confirmLabel: t('common.remove'),
  };

  const editorActions: (SheetAction | false)[] = [
    !item.thankedAt && {
      label: t('wishLists.sendThanks'),
      icon: 'heart',
      tone: 'accent',
      onPress: () => setIsThanking(true),
    },
    {
      label: t(item.isReceived ? 'wishLists.markNotReceived' : 'wishLists.markReceived'),
      icon: item.isReceived ? 'rotate-ccw' : 'check-circle',
      tone: 'success',
      onPress: () => void setReceived(!item.isReceived).catch(showError),
    },
    {
      label: t('common.edit'),
      icon: 'edit-2',
      onPress: () => navigation.navigate('WishItemForm', { wishListId: list.id, item }),
    },
    item.id !== list.items[0]?.id && {
      label: t('wishLists.moveUp'),
      icon: 'arrow-up',
      onPress: () => void moveItem(-1).catch(showError),
    },
    item.id !== list.items.at(-1)?.id && {
      label: t('wishLists.moveDown'),
      icon: 'arrow-down',
      onPress: () => void moveItem(1).catch(showError),
    },
  ];
  const deleteAction: SheetAction = {
    label: t('common.remove'),
    icon: 'trash-2',
    tone: 'danger',
    onPress: () => void runConfirmed(deleteQuestion, deleteItem),
  };

  return (
    <>
      <GiftRow
        gift={item}
        action={renderStatus({ item }, t(canEdit && item.thankedAt ? 'wishLists.thanked' : 'wishLists.received'))}
        menuActions={canEdit ? [...editorActions, deleteAction] : [reportAction, isAdmin && deleteAction]}
      />
      <ThanksSheet
        giftTitle={item.title}
        isOpen={isThanking}
        onClose={() => setIsThanking(false)}
        onSend={sendThanks}
      />
    </>
  );
}
