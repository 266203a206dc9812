import { z } from 'zod';

/** Each names a title in the app's `notificationTitles`. Stored rows carry the value, so none is renamed or removed. */
export const notificationKindSchema = z
  .enum([
    // posts
    'postCreated',
    'postLiked',
    'postCommented',
    'postAlsoCommented',
    // messages
    'directMessageSent',
    'familyMessageSent',
    // cards
    'cardOpened',
    'cardReminder',
    'cardDelivered',
    'cardDeliveredToGuardian',
    'cardThanked',
    'remembranceOpened',
    'remembranceReminder',
    'remembranceDelivered',
    'deathYearRequested',
    // stories
    'answerCreated',
    'answerAboutPerson',
    'promptRequested',
    'promptRequestAnswered',
    'biographyReviewStarted',
    'chapterFlagged',
    'chapterReopened',
    'biographyApproved',
    // keepsakes
    'orderPaid',
    'orderShipped',
    'orderDelivered',
    'orderExpired',
    'orderWithdrawn',
    'orderRefunded',
    // events
    'eventInvited',
    'eventCoHostAdded',
    'eventHostAppointed',
    'eventTimeChanged',
    'eventPlaceChanged',
    'eventTimeAndPlaceChanged',
    'eventRenamed',
    'eventGiftExchangeEnabled',
    'eventGiftExchangeDisabled',
    'eventCancelled',
    'eventDeleted',
    'pastEventDeleted',
    'eventUninvited',
    'eventReminder',
    'rsvpAccepted',
    'rsvpDeclined',
    'rsvpTentative',
    'rsvpOverridden',
    'managedRsvpOverridden',
    // giftDraws
    'giftDrawDone',
    'giftDrawJoined',
    'giftDrawCancelled',
    'giftMatchChanged',
    'giftGiverRemoved',
    'ownGiftGiverRemoved',
    // trips
    'tripTravellerAdded',
    'tripTravellerLeft',
    'tripTravellerRemoved',
    'managedTravellerRemoved',
    'tripDatesChanged',
    'tripRenamed',
    'tripDeleted',
    'tripItemRemoved',
    'tripBookingRemoved',
    'flightChanged',
    'lodgingChanged',
    'tripItemTimeChanged',
    'flightAdded',
    'lodgingAdded',
    'activityAdded',
    // wishLists
    'claimedGiftEdited',
    'claimedGiftRemoved',
    'claimedGiftReceived',
    'giftThanked',
    // journals
    'journalShared',
    'journalUnlocked',
    // accessGrants
    'accessRequested',
    'accessHandoverRequested',
    'accessScheduled',
    'accessObjected',
    // timeCapsules
    'timeCapsuleSealed',
    'timeCapsuleOpened',
    'ownTimeCapsuleOpened',
    // people
    'guardianAdded',
    'guardianshipInherited',
    'profileDetailsOffered',
    'profileRemoved',
    'invitedProfileRemoved',
    'deathReported',
    'ownDeathReported',
    'deathReportCancelled',
    'memorialCreated',
    // families
    'memberJoined',
    'memberRemoved',
    'membershipRestored',
    // invites
    'inviteReceived',
    'inviteBounced',
    // reports
    'reportReceived',
    // archives
    'archiveReady',
    // notifications
    'dailySummary',
  ])
  .meta({ id: 'NotificationKind' });

export type NotificationKind = z.infer<typeof notificationKindSchema>;
