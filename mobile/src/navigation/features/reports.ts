import type { RequestBody } from '../../api/types';
import { ReportScreen } from '../../screens/reports/ReportScreen';
import { ReportsScreen } from '../../screens/reports/ReportsScreen';
import type { FeatureModule } from '../feature';

export type ReportRoutes = {
  Reports: undefined;
  Report: RequestBody<'createReport'>['resource'];
};

export const reportFeature: FeatureModule<ReportRoutes> = {
  screens: { Reports: ReportsScreen, Report: ReportScreen },
};
