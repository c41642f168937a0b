import { useMyGroups } from "@watch/client-core/features/groups/queries";
import type { ReactNode } from "react";
import { Callout } from "@/ui/Callout";
import { useServerNow } from "../use-server-now";
import { pauseWords } from "./pause-words";

/** For the top of a form, so that nobody fills it in for a group where they are paused. */
export function PauseCallouts(): ReactNode {
  const now = useServerNow();
  return useMyGroups().data?.items.map((group) => {
    const message = !group.archived && pauseWords(group, now);
    return message && <Callout key={group.id} kind="warning" message={message} title={group.name} />;
  });
}
