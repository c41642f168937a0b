import type { Group } from "@watch/shared/contracts/groups";
import { Refusal } from "../errors";
import { lockUser } from "../people/profile";
import type { Runtime } from "../runtime";
import { refund, spend } from "../throttle/throttle";
import { transact } from "../work";
import { resolveJoinCode } from "./codes";
import { lockGroups, viewGroup } from "./gate";
import { presentGroup } from "./groups";
import { admit } from "./membership";

export async function joinGroup(
  runtime: Runtime,
  userId: string,
  code: string,
): Promise<Group & { membership: "active" }> {
  const seat = await transact(runtime, async (work) => {
    await lockUser(work, userId);
    await spend(work, "wrongJoinCodesPerPerson", userId);
    const admission = await resolveJoinCode(work, code, userId);
    // Returning, not throwing, so that the wrong guess is committed.
    if (!admission) return undefined;
    await refund(work, "wrongJoinCodesPerPerson", userId);
    await lockGroups(work, [admission.groupId], "change");
    await admission.invitation?.accept();
    await admit(work, admission.groupId, userId, "member");
    return viewGroup(work.db, userId, admission.groupId, "read");
  });
  if (seat) return { ...presentGroup(seat), membership: "active" };
  throw new Refusal(404, {
    code: "unknown_code",
    message: "No group has that code. Check it, or ask your coordinator for the current one.",
  });
}
