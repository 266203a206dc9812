import type { Schemas } from '../api/types';

type RootRoutes = ReactNavigation.RootParamList;
type Target = Schemas['Target'];
type Destination = { [Name in keyof RootRoutes]: { name: Name; params: RootRoutes[Name] } }[keyof RootRoutes];

/** Maps each target `type` to its route, for notifications, links, search and the assistant. */
export const DESTINATIONS: Record<Target['type'], (id: string) => Destination> = {
  post: (postId) => ({ name: 'PostDetail', params: { postId } }),
  card: (cardId) => ({ name: 'BirthdayCard', params: { cardId } }),
  trip: (tripId) => ({ name: 'Trip', params: { tripId } }),
  ticket: (tripItemId) => ({ name: 'Ticket', params: { tripItemId } }),
  event: (eventId) => ({ name: 'Event', params: { eventId } }),
  calendar: () => ({ name: 'Tabs', params: { screen: 'Calendar' } }),
  conversation: (conversationId) => ({ name: 'Conversation', params: { conversationId } }),
  prompt: (promptId) => ({ name: 'Prompt', params: { promptId } }),
  answer: (answerId) => ({ name: 'Answer', params: { answerId } }),
  biography: (personId) => ({ name: 'Biography', params: { personId } }),
  journal: (journalId) => ({ name: 'Journal', params: { journalId } }),
  accessRequests: () => ({ name: 'AccessRequests', params: undefined }),
  wishList: (wishListId) => ({ name: 'WishList', params: { wishListId } }),
  giving: () => ({ name: 'Giving', params: undefined }),
  timeCapsule: (timeCapsuleId) => ({ name: 'TimeCapsule', params: { timeCapsuleId } }),
  order: (orderId) => ({ name: 'Order', params: { orderId } }),
  archive: () => ({ name: 'Archive', params: undefined }),
  person: (personId) => ({ name: 'PersonProfile', params: { personId } }),
  family: () => ({ name: 'Tabs', params: { screen: 'Home' } }),
  invite: (inviteId) => ({ name: 'AcceptInvite', params: { inviteId } }),
  sentInvites: () => ({ name: 'Invite', params: undefined }),
  report: () => ({ name: 'Reports', params: undefined }),
};

export function isTargetType(type: string): type is Target['type'] {
  return Object.keys(DESTINATIONS).includes(type);
}
