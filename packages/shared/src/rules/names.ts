import { t } from "../i18n/translate";

/** What others call a person. Null is a deleted account; an empty name is a profile not yet set up. */
export function shownName(displayName: string | null): string {
  if (displayName === null) return t("Former member");
  return displayName || t("New neighbour");
}
