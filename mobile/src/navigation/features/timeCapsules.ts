import type { Schemas } from '../../api/types';
import type { CapsuleItemKind } from '../../components/timeCapsules/itemKinds';
import { TimeCapsuleFormScreen } from '../../screens/timeCapsules/TimeCapsuleFormScreen';
import { TimeCapsuleItemScreen } from '../../screens/timeCapsules/TimeCapsuleItemScreen';
import { TimeCapsuleScreen } from '../../screens/timeCapsules/TimeCapsuleScreen';
import { TimeCapsulesScreen } from '../../screens/timeCapsules/TimeCapsulesScreen';
import type { FeatureModule } from '../feature';

export type TimeCapsuleRoutes = {
  TimeCapsules: undefined;
  TimeCapsule: { timeCapsuleId: string };
  TimeCapsuleForm: { capsule: Schemas['TimeCapsuleSummary'] } | undefined;
  TimeCapsuleItem: { timeCapsuleId: string; kind: CapsuleItemKind; item?: Schemas['TimeCapsuleItem'] };
};

export const timeCapsuleFeature: FeatureModule<TimeCapsuleRoutes> = {
  screens: {
    TimeCapsules: TimeCapsulesScreen,
    TimeCapsule: TimeCapsuleScreen,
    TimeCapsuleForm: TimeCapsuleFormScreen,
    TimeCapsuleItem: TimeCapsuleItemScreen,
  },
};
