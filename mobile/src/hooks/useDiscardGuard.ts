import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from './useFeedback';

/**
 * Confirms leaving the screen while `hasChanges` is true. Leaving does not cancel a save, so while `isSaving` the
 * question says so. Call the returned function after saving; it returns false if the screen was left meanwhile.
 */
export function useDiscardGuard(hasChanges: boolean, isSaving: boolean): () => boolean {
  const navigation = useNavigation();
  const { confirm } = useFeedback();
  const { t } = useTranslation();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    const savingQuestion = {
      title: t('common.stillSavingTitle'),
      message: t('common.stillSavingMessage'),
      confirmLabel: t('common.leave'),
      cancelLabel: t('common.stay'),
    };
    const discardQuestion = {
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      isDestructive: true,
    };
    const question = isSaving ? savingQuestion : discardQuestion;
    if (isLeavingAllowed.current) navigation.dispatch(data.action);
    else void confirm(question).then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });

  return () => {
    isLeavingAllowed.current = true;
    return navigation.isFocused();
  };
}
