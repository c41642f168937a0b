import { calendarApi } from "@watch/shared/contracts/calendar";
import { ids } from "@watch/shared/contracts/ids";
import { pathsUnder } from "@watch/shared/contracts/paths";
import { and, eq } from "drizzle-orm";
import { memberIdsOf } from "#features/groups/audience";
import { isChosen, type Moderation } from "#features/groups/moderation";
import { addTombstone } from "#platform/create-once";
import { invalidate } from "#platform/transaction";
import { readEvent } from "./reading";
import { eventGroups, eventPeople, events } from "./tables";

export const eventModeration: Moderation = {
  async view(tx, viewerId, postId) {
    const { ownerId, title, note, visibleGroupIds } = await readEvent(tx, viewerId, ids.event.parse(postId));
    return { authorId: ownerId, text: note ? `${title}\n${note}` : title, groupIds: visibleGroupIds };
  },
  async takeDown(tx, groupId, choice) {
    const { db } = tx;
    // An event counts as recent if it ended lately or is still to come, whenever it was made.
    const columns = { id: events.id, authorId: events.ownerId, createdAt: events.endsAt };
    const chosen = await db
      .select({ id: events.id, ownerId: events.ownerId })
      .from(events)
      .innerJoin(eventGroups, eq(eventGroups.eventId, events.id))
      .where(and(eq(eventGroups.groupId, groupId), isChosen(choice, columns)));
    for (const { id, ownerId } of chosen) {
      await db.delete(eventGroups).where(and(eq(eventGroups.eventId, id), eq(eventGroups.groupId, groupId)));
      const groupsLeft = await db.$count(eventGroups, eq(eventGroups.eventId, id));
      const peopleLeft = await db.$count(eventPeople, eq(eventPeople.eventId, id));
      if (groupsLeft + peopleLeft > 0) continue;
      await addTombstone(tx, id, ownerId);
      await db.delete(events).where(eq(events.id, id));
    }
    if (chosen.length > 0) invalidate(tx, await memberIdsOf(db, [groupId]), pathsUnder(calendarApi.list));
    return chosen.length;
  },
};
