import { accessGrants } from './accessGrants';
import { accounts } from './accounts';
import { archives } from './archives';
import { assistant } from './assistant';
import { calendar } from './calendar';
import { cards } from './cards';
import { common } from './common';
import { events } from './events';
import { families } from './families';
import { gedcom } from './gedcom';
import { giftDraws } from './giftDraws';
import { invites } from './invites';
import { journals } from './journals';
import { keepsakes } from './keepsakes';
import { media } from './media';
import { messages } from './messages';
import { notifications } from './notifications';
import { people } from './people';
import { posts } from './posts';
import { premium } from './premium';
import { reports } from './reports';
import { search } from './search';
import { settings } from './settings';
import { stories } from './stories';
import { timeCapsules } from './timeCapsules';
import { trips } from './trips';
import { vault } from './vault';
import { wishLists } from './wishLists';
import { writes } from './writes';
import { yearbooks } from './yearbooks';

export const features = {
  accessGrants,
  accounts,
  archives,
  assistant,
  calendar,
  cards,
  common,
  events,
  families,
  gedcom,
  giftDraws,
  invites,
  journals,
  keepsakes,
  media,
  messages,
  notifications,
  people,
  posts,
  premium,
  reports,
  search,
  settings,
  stories,
  timeCapsules,
  trips,
  vault,
  wishLists,
  writes,
  yearbooks,
};
