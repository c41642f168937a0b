import type { Alert } from "@watch/shared/contracts/alerts";
import { t } from "@watch/shared/i18n/translate";

export function reachWords({ members, delivered, seen }: Alert["reach"]): string {
  return t("Reached {delivered} of {members, plural, one {# member} other {# members}}. Seen by {seen}.", {
    delivered,
    members,
    seen,
  });
}
