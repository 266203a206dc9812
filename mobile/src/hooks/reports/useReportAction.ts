import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { RequestBody } from '../../api/types';
import type { SheetAction } from '../sheetAction';

/** Returns the `SheetAction` that navigates to `Report` for the resource `type` and `id`. */
export function useReportAction(type: RequestBody<'createReport'>['resource']['type'], id: string): SheetAction {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return {
    label: t('reports.action'),
    icon: 'flag',
    onPress: () => navigation.navigate('Report', { type, id }),
  };
}
