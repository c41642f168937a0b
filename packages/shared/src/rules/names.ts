import { t } from "../i18n/translate";

/** Stored as the name of what is left of a deleted account. Nobody can choose it, since names are trimmed. */
export const ERASED_NAME = " ";

/** What others call a person. Null is a deleted account; an empty name is a profile not yet set up. */
export function shownName(displayName: string | null): string {
  if (displayName === null || displayName === ERASED_NAME) return t("Former member");
  return displayName || t("New neighbour");
}
