import type { Alert } from "@watch/shared/contracts/alerts";
import { countOf } from "../groups/words";

export function reachWords({ members, delivered, seen }: Alert["reach"]): string {
  return `Reached ${delivered} of ${countOf(members, "member")}. Seen by ${seen}.`;
}
