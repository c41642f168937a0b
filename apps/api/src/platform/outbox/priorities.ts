/** The rank of each priority, first to last. Ranks are stored, so changing one takes a migration. */
export const ranks = {
  signIn: 0,
  alert: 1,
  /** For someone who has been told once already, since everyone's first message goes before anyone's second. */
  nextAlert: 2,
  /** From a group that is not established. */
  newGroupAlert: 3,
  /** A code for an address that no established group knows. Anyone can ask for these by the thousand. */
  newAddress: 4,
  ordinary: 5,
  news: 6,
  bulk: 7,
} as const;
export type Priority = keyof typeof ranks;

export const allRanks: number[] = Object.values(ranks);

export function isUrgent(rank: number): boolean {
  return rank <= ranks.newGroupAlert;
}

/** Only the mail server itself may hold back a member's code, or an established group's alert. */
export function isRationed(rank: number): boolean {
  return rank > ranks.nextAlert;
}
