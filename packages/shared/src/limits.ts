import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from "date-fns/constants";

const MEGABYTE = 1024 * 1024;

/** Every size limit. Texts are counted in characters. docs/limits.md repeats this page for people. */
export const sizes = {
  jsonBodyBytes: MEGABYTE,
  socketMessageBytes: 64 * 1024,
  pageItems: 200,
  emailAddress: 254,
  phoneNumber: 60,
  wrongTriesPerConfirmation: 5,
  token: 200,
  cursor: 1000,
  joinLink: 2000,
  wrongTriesPerSignIn: 10,
  displayName: 60,
  areaLabel: 80,
  street: 120,
  homeDetail: 20,

  groupNameMin: 3,
  groupName: 60,
  groupDescription: 1000,
  groupRules: 4000,
  emergencyInstructions: 1000,
  pinnedNotice: 1000,
  announcementTitle: 100,
  announcementText: 4000,
  filesPerAnnouncement: 3,
  fileName: 255,
  documentBytes: 10 * MEGABYTE,
  addressLabel: 160,
  coordinatorTitle: 30,
  sectionName: 60,
  sectionsPerGroup: 200,
  memberSearch: 100,
  groupsPerPerson: 100,
  blocksPerPerson: 200,
  membersPerGroup: 10_000,
  unreadCounted: 100,

  eventTitle: 100,
  eventNote: 2000,
  checklistTitle: 100,
  checklistItemText: 200,
  itemsPerChecklist: 200,
  peopleSharedWith: 200,
  streetRangeBytes: 4 * MEGABYTE,
  residentListPeople: 2000,
  residentListBytes: 2 * MEGABYTE,
  residentListColumns: 100,
  // Room for titles, repeats and slips, beside the most people that a list may hold.
  residentListRows: 6000,
  residentListLines: 100_000,
  residentListCell: 1000,
  residentListSeconds: 12,
  residentListMemoryBytes: 250 * MEGABYTE,
  workbookUnpackedBytes: 16 * MEGABYTE,
  workbookParts: 500,
  inviteeName: 100,
  invitationNote: 200,

  mapExtractMegabytes: 25,
  mapExtractObjects: 3_000_000,
  mapExtractKm: 150,

  alertNote: 500,
  alertReply: 280,
  alertHelpersNamed: 20,
  alertRepeats: 2,
  testAlertDelaySeconds: 120,
  ntfyStreamsPerTopic: 10,
  chatMessage: 4000,
  peoplePerChat: 50,

  reportDescriptionMin: 10,
  reportDescription: 2000,
  reportPlace: 120,
  comment: 2000,
  alarmNote: 500,
  photosPerReport: 4,
  photoLongEdge: 1600,
  photoBytes: 20 * MEGABYTE,
  photoPixels: 64_000_000,
  photoDecodingBytes: 400 * MEGABYTE,
  uploadsWaiting: 100,
  diskKeptForAlertsBytes: 200 * MEGABYTE,
} as const;

export interface Rate {
  most: number;
  perMs: number;
}

/** Every rate limit. None of them applies to a person's first alert. */
export const rates = {
  signInCodesPerAddress: { most: 10, perMs: 15 * millisecondsInMinute },
  // A hall full of residents shares one network address.
  signInCodesPerNetwork: { most: 5000, perMs: millisecondsInHour },
  wrongSignInCodesPerAddress: { most: 50, perMs: millisecondsInDay },
  // For one e-mail address.
  wrongSignInCodesPerNetwork: { most: 25, perMs: millisecondsInDay },
  emailCodesPerPerson: { most: 10, perMs: millisecondsInDay },
  emailCodesPerAddress: { most: 10, perMs: millisecondsInDay },
  exportsPerPerson: { most: 10, perMs: millisecondsInHour },
  // Each is a text that the operator pays for.
  phoneCodesPerPerson: { most: 5, perMs: millisecondsInDay },
  phoneCodesPerNumber: { most: 5, perMs: millisecondsInDay },
  phoneCodesPerServer: { most: 500, perMs: millisecondsInDay },

  newGroupsPerPerson: { most: 50, perMs: millisecondsInDay },
  nameChangesPerPerson: { most: 5, perMs: millisecondsInDay },
  joinsPerPerson: { most: 200, perMs: millisecondsInDay },
  blockChangesPerPerson: { most: 500, perMs: millisecondsInDay },
  complaintsPerPerson: { most: 30, perMs: millisecondsInDay },
  pinsPerGroup: { most: 60, perMs: millisecondsInHour },
  remindersPerAnnouncement: { most: 3, perMs: millisecondsInDay },
  wrongJoinCodesPerNetwork: { most: 100, perMs: 15 * millisecondsInMinute },
  wrongJoinCodesPerPerson: { most: 20, perMs: 15 * millisecondsInMinute },

  eventChangesPerPerson: { most: 1000, perMs: millisecondsInDay },
  newChecklistsPerPerson: { most: 500, perMs: millisecondsInDay },
  invitationsPerPerson: { most: 2500, perMs: millisecondsInDay },
  // Shared by all the groups that are not established.
  unapprovedInvitationMails: { most: 20, perMs: millisecondsInDay },
  approvalMailsPerGroup: { most: 1, perMs: millisecondsInDay },
  approvalMails: { most: 10, perMs: millisecondsInDay },
  resendsPerInvitation: { most: 3, perMs: millisecondsInDay },
  listPreviewsPerPerson: { most: 100, perMs: 15 * millisecondsInMinute },

  alertChangesPerAlert: { most: 120, perMs: millisecondsInMinute },
  alertRepliesPerPerson: { most: 30, perMs: millisecondsInMinute },
  alertWithdrawalsPerPerson: { most: 100, perMs: millisecondsInDay },
  reachRemindersPerGroup: { most: 1, perMs: millisecondsInDay },
  drillsPerGroup: { most: 5, perMs: millisecondsInDay },
  testAlertsPerPerson: { most: 10, perMs: millisecondsInHour },
  chatMessagesPerPerson: { most: 300, perMs: millisecondsInMinute },
  newChatsPerPerson: { most: 300, perMs: millisecondsInDay },

  reportsPerPerson: { most: 300, perMs: millisecondsInDay },
  commentsPerPerson: { most: 1000, perMs: millisecondsInDay },
  alarmNoticesPerPerson: { most: 300, perMs: millisecondsInDay },
  photosPerPerson: { most: 300, perMs: millisecondsInDay },
  textBytesPerPerson: { most: 20 * MEGABYTE, perMs: millisecondsInDay },
  fileBytesPerPerson: { most: 100 * MEGABYTE, perMs: millisecondsInDay },
  // Shared by all who are in no established group.
  textBytesOfStrangers: { most: 50 * MEGABYTE, perMs: millisecondsInDay },
  fileBytesOfStrangers: { most: 150 * MEGABYTE, perMs: millisecondsInDay },
} as const satisfies Record<string, Rate>;

export const INVITATION_DAYS = 14;
export const EMAIL_UNDO_DAYS = 7;
export const DEVICE_CODE_MINUTES = 15;

/** A removal can take along what the person posted in this many days. */
export const RECENT_POST_DAYS = 7;
/** A week, and room for a clock that is a little wrong. */
export const LONGEST_PAUSE_DAYS = 8;
