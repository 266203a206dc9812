import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { EntryRoutes } from './entryScreens';
import type { AccountRoutes } from './features/accounts';
import type { ArchiveRoutes } from './features/archives';
import type { CalendarRoutes } from './features/calendar';
import type { CardRoutes } from './features/cards';
import type { EventRoutes } from './features/events';
import type { FamilyRoutes } from './features/families';
import type { GedcomRoutes } from './features/gedcom';
import type { GiftDrawRoutes } from './features/giftDraws';
import type { InviteRoutes } from './features/invites';
import type { JournalRoutes } from './features/journals';
import type { KeepsakeRoutes } from './features/keepsakes';
import type { MediaRoutes } from './features/media';
import type { MessageRoutes } from './features/messages';
import type { NotificationRoutes } from './features/notifications';
import type { PersonRoutes } from './features/people';
import type { PostRoutes } from './features/posts';
import type { PremiumRoutes } from './features/premium';
import type { ReportRoutes } from './features/reports';
import type { SearchRoutes } from './features/search';
import type { SettingsRoutes } from './features/settings';
import type { StoryRoutes } from './features/stories';
import type { TimeCapsuleRoutes } from './features/timeCapsules';
import type { TripRoutes } from './features/trips';
import type { VaultRoutes } from './features/vault';
import type { WishListRoutes } from './features/wishLists';
import type { WriteRoutes } from './features/writes';
import type { YearbookRoutes } from './features/yearbooks';

export type TabRoutes = {
  Home: undefined;
  Tree: { focusPersonId: string } | undefined;
  Calendar: undefined;
  Stories: undefined;
  Messages: undefined;
};

export type RootRoutes = { Tabs: NavigatorScreenParams<TabRoutes> | undefined } & EntryRoutes &
  AccountRoutes &
  ArchiveRoutes &
  CalendarRoutes &
  CardRoutes &
  EventRoutes &
  FamilyRoutes &
  GedcomRoutes &
  GiftDrawRoutes &
  InviteRoutes &
  JournalRoutes &
  KeepsakeRoutes &
  MediaRoutes &
  MessageRoutes &
  NotificationRoutes &
  PersonRoutes &
  PostRoutes &
  PremiumRoutes &
  ReportRoutes &
  SearchRoutes &
  SettingsRoutes &
  StoryRoutes &
  TimeCapsuleRoutes &
  TripRoutes &
  VaultRoutes &
  WishListRoutes &
  WriteRoutes &
  YearbookRoutes;

export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;

// Types `useNavigation()` everywhere, as React Navigation's documentation describes.
declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootRoutes {}
  }
}
