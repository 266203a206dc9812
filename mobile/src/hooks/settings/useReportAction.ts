import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { SheetAction } from '../../components/ui';
import type { RootRoutes } from '../../navigation/routes';

/** The menu entry that reports a piece of content, or a person, to the family's admins. */
export function useReportAction(type: RootRoutes['Report']['type'], id: string): SheetAction {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return {
    label: t('settings.report.action'),
    icon: 'flag',
    onPress: () => navigation.navigate('Report', { type, id }),
  };
}
