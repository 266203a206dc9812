import { accountFeature } from './accounts';
import { cardFeature } from './cards';
import { eventFeature } from './events';
import { inviteFeature } from './invites';
import { journalFeature } from './journals';
import { keepsakeFeature } from './keepsakes';
import { mediaFeature } from './media';
import { messageFeature } from './messages';
import { notificationFeature } from './notifications';
import { personFeature } from './people';
import { postFeature } from './posts';
import { premiumFeature } from './premium';
import { searchFeature } from './search';
import { settingsFeature } from './settings';
import { storyFeature } from './stories';
import { tripFeature } from './trips';
import { wishListFeature } from './wishLists';

export const FEATURES = [
  accountFeature,
  cardFeature,
  eventFeature,
  inviteFeature,
  journalFeature,
  keepsakeFeature,
  mediaFeature,
  messageFeature,
  notificationFeature,
  personFeature,
  postFeature,
  premiumFeature,
  searchFeature,
  settingsFeature,
  storyFeature,
  tripFeature,
  wishListFeature,
];
