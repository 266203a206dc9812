import { accountFeature } from './accounts';
import { archiveFeature } from './archives';
import { calendarFeature } from './calendar';
import { cardFeature } from './cards';
import { eventFeature } from './events';
import { familyFeature } from './families';
import { gedcomFeature } from './gedcom';
import { giftDrawFeature } from './giftDraws';
import { inviteFeature } from './invites';
import { journalFeature } from './journals';
import { keepsakeFeature } from './keepsakes';
import { mediaFeature } from './media';
import { messageFeature } from './messages';
import { notificationFeature } from './notifications';
import { personFeature } from './people';
import { postFeature } from './posts';
import { premiumFeature } from './premium';
import { reportFeature } from './reports';
import { searchFeature } from './search';
import { settingsFeature } from './settings';
import { storyFeature } from './stories';
import { timeCapsuleFeature } from './timeCapsules';
import { tripFeature } from './trips';
import { vaultFeature } from './vault';
import { wishListFeature } from './wishLists';
import { writeFeature } from './writes';
import { yearbookFeature } from './yearbooks';

export const FEATURES = [
  accountFeature,
  archiveFeature,
  calendarFeature,
  cardFeature,
  eventFeature,
  familyFeature,
  gedcomFeature,
  giftDrawFeature,
  inviteFeature,
  journalFeature,
  keepsakeFeature,
  mediaFeature,
  messageFeature,
  notificationFeature,
  personFeature,
  postFeature,
  premiumFeature,
  reportFeature,
  searchFeature,
  settingsFeature,
  storyFeature,
  timeCapsuleFeature,
  tripFeature,
  vaultFeature,
  wishListFeature,
  writeFeature,
  yearbookFeature,
];
