import { randomUUID } from "node:crypto";
import type { Id, IdKind } from "@watch/shared/contracts/ids";

export function newId<Kind extends IdKind>(_kind: Kind): Id<Kind> {
  return randomUUID() as Id<Kind>;
}
