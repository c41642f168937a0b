import type { Group } from "@watch/shared/contracts/groups";
import { t } from "@watch/shared/i18n/translate";

/** How many an alert to this group would reach. */
export function othersIn({ memberCount }: Group): string {
  const others = memberCount - 1;
  return others === 0
    ? t("Nobody else has joined")
    : t("{others, plural, one {# other member} other {# other members}}", { others });
}
