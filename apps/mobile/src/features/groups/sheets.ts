import type { Group } from "@watch/shared/contracts/groups";

/** The group's screen shows one of these at a time, whichever part asked for it. */
export type GroupSheet = "about" | "address" | "promote" | "handOver" | "leave";

export type GroupPartProps = { group: Group; openSheet: (sheet: GroupSheet | null) => void };

export type GroupSheetProps = { group: Group; onClose: () => void };
