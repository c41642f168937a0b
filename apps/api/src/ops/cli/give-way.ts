import { writeFileSync } from "node:fs";
import { constants, setPriority } from "node:os";

/** For heavy work beside the server: alerts get the processor first, and if memory runs out, this process ends. */
export function giveWayToServer(): void {
  setPriority(constants.priority.PRIORITY_BELOW_NORMAL);
  if (process.platform === "linux") writeFileSync("/proc/self/oom_score_adj", "1000");
}
