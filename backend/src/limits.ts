const MEBIBYTE = 1024 * 1024;
export const GIGABYTE = 1e9;

/**
 * Every input limit. Lengths count Unicode code points. The OpenAPI file publishes this object, and
 * the app's copy is generated from it.
 */
export const LIMITS = {
  requestBodyBytes: MEBIBYTE,
  pageSize: 100,
  idLength: 64,
  idempotencyKeyLength: 128,
  idempotencyKeyLifetimeDays: 365,
  selectedPeopleCount: 500,

  emailLength: 254,
  passwordMinLength: 8,
  passwordLength: 200,
  codeLifetimeMinutes: 10,
  vaultUnlockMinutes: 10,
  codeAttemptCount: 5,
  inviteLifetimeDays: 30,
  pendingInviteCount: 200,
  dailyMailCount: 200,
  dailyMailCountPerRecipient: 3,
  archiveLifetimeDays: 7,

  nameLength: 120,
  titleLength: 200,
  shortTextLength: 300,
  noteLength: 2000,
  linkLength: 2000,

  uploadBytes: 200 * MEBIBYTE,
  unfinishedUploadCount: 50,
  unfinishedUploadBytes: 600 * MEBIBYTE,
  unattachedUploadBytes: 5000 * MEBIBYTE,
  gedcomPreviewCount: 3,
  photoPixelCount: 120_000_000,
  voiceNoteSeconds: 600,

  postTextLength: 5000,
  postMediaCount: 20,
  commentLength: 2000,
  messageLength: 5000,

  bioLength: 2000,
  treePersonCount: 100_000,
  personLinkCount: 500,
  extraLinkCount: 20,
  relationSearchLinkCount: 5000,
  relationChainLength: 50,
  lineagePersonCount: 10_000,
  objectionDays: 7,
  unconfirmedDeathReportDays: 30,
  confirmerMembershipDays: 30,
  provisionalGuardianDays: 90,
  gedcomBytes: 50 * MEBIBYTE,
  gedcomPersonCount: 50_000,

  cardEntryLength: 2000,
  cardEntryCount: 1000,
  cardVoiceSeconds: 120,
  cardVideoSeconds: 60,
  guestEntriesPerDevice: 3,
  guestBytesPerLink: 2048 * MEBIBYTE,

  eventDays: 366,
  calendarRangeDays: 400,
  tripDays: 366,
  tripItemCount: 1000,

  wishListCount: 50,
  wishItemCount: 200,
  priceCents: 100_000_000,
  minDrawParticipantCount: 3,
  drawParticipantCount: 500,

  answerLength: 5000,
  biographyAnswerCount: 1000,
  biographyLength: 1_000_000,
  chapterLength: 200_000,
  journalHtmlLength: 200_000,
  journalPhotoCount: 100,
  journalNestingDepth: 50,
  journalMarkupCount: 15_000,
  descendantCount: 1000,
  searchQueryLength: 200,

  vaultItemCount: 1000,
  capsuleCount: 200,
  capsuleItemCount: 50,
  capsuleLetterLength: 20_000,
  capsuleYears: 100,
  photoBookPhotoCount: 200,
  hiddenYearbookItemCount: 1000,
  unpaidOrderCount: 10,
  storeTokenLength: 20_000,
} as const;
