// The child of `spawnTestServer`: the real server, with a clock that the parent process moves.
import { readSettings } from "@watch/api/platform/settings";
import { createLog } from "@watch/api/platform/log";
import { startServer } from "@watch/api/server";

let skippedMs = 0;
const settings = readSettings(process.env);
if (settings.database.kind === "embedded") settings.database = { kind: "memory" };

const log = createLog(process.stderr);
log.level = "error";
const server = await startServer(settings, { log, clock: { now: () => new Date(Date.now() + skippedMs) } });

process.on("message", ({ ms }: { ms: number }) => {
  skippedMs += ms;
  void server.catchUp().then(() => process.send?.({}));
});
process.on("disconnect", () => process.exit());
process.send?.({ url: server.url });
