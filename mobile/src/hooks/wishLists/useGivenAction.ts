import { useTranslation } from 'react-i18next';
import type { SheetAction } from '../sheetAction';
import { useFeedback } from '../useFeedback';
import { useWrite } from '../useWrite';

/** The menu action with which the claimer of a gift idea toggles `isGiven`. */
export function useGivenAction({ id, title }: { id: string; title: string }, isGiven: boolean): SheetAction {
  const { t } = useTranslation();
  const { showError } = useFeedback();
  const write = useWrite('setGiftIdeaGiven');
  const request = { path: { giftIdeaId: id }, body: { isGiven: !isGiven } };
  return {
    label: t(isGiven ? 'wishLists.markNotGiven' : 'wishLists.markGiven'),
    icon: isGiven ? 'rotate-ccw' : 'check-circle',
    tone: 'success',
    onPress: () => void write.submit(request, { summary: title }).catch(showError),
  };
}
