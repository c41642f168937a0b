// The child of `spawnTestServer`: the real server, with a clock that the parent process moves.
import type { GroupId } from "@watch/shared/contracts/ids";
import { approveGroup } from "@watch/api/features/invitations/approval";
import { readSettings } from "@watch/api/platform/settings";
import { createLog } from "@watch/api/platform/log";
import { startServer } from "@watch/api/server";

let skippedMs = 0;
const settings = readSettings(process.env);
if (settings.database.kind === "embedded") settings.database = { kind: "memory" };

const log = createLog(process.stderr);
log.level = "error";
const server = await startServer(settings, { log, clock: { now: () => new Date(Date.now() + skippedMs) } });

process.on("message", ({ ms = 0, approve }: { ms?: number; approve?: GroupId }) => {
  skippedMs += ms;
  void (approve ? approveGroup(server.runtime, approve) : server.catchUp()).then(() => process.send?.({}));
});
process.on("disconnect", () => process.exit());
process.send?.({ url: server.url });
