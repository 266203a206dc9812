import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from './useFeedback';

/**
 * Confirms leaving the screen while `hasChanges` is true. Call the returned function after saving, before navigating
 * away.
 */
export function useDiscardGuard(hasChanges: boolean): () => void {
  const navigation = useNavigation();
  const { confirm } = useFeedback();
  const { t } = useTranslation();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    const question = {
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      isDestructive: true,
    };
    if (isLeavingAllowed.current) navigation.dispatch(data.action);
    else void confirm(question).then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });

  return () => {
    isLeavingAllowed.current = true;
  };
}
