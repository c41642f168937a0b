import { once } from "node:events";
import { rmSync } from "node:fs";
import { createServer, type IncomingMessage, request } from "node:http";
import { join } from "node:path";
import { json, text } from "node:stream/consumers";
import { z } from "zod";
import { OperatorError } from "#platform/operator-error";
import type { Runtime } from "#platform/runtime";
import { type TaskName, tasks } from "./tasks";

const taskRequest = z.object({ name: z.enum(Object.keys(tasks) as TaskName[]), words: z.array(z.string()) });

/** Only the data folder's owner can reach it, and they can read the database anyway. */
function socketPath(dataDir: string): string {
  return join(dataDir, "tasks.sock");
}

async function carryOut(
  runtime: Runtime,
  incoming: IncomingMessage,
): Promise<[status: number, line: string]> {
  try {
    const { name, words } = taskRequest.parse(await json(incoming));
    return [200, await tasks[name](runtime, words)];
  } catch (error) {
    if (error instanceof OperatorError) return [422, error.message];
    runtime.log.error({ err: error }, "operator's task failed");
    return [500, "The server could not do that. Its log says why. After an upgrade, restart it first."];
  }
}

/** For the server that holds the data folder's lock. Returns the function that closes the socket. */
export function listenForTasks(runtime: Runtime): () => void {
  const path = socketPath(runtime.settings.dataDir);
  // A crash leaves the old one behind.
  rmSync(path, { force: true });
  const server = createServer((incoming, response) => {
    void carryOut(runtime, incoming).then(([status, line]) => response.writeHead(status).end(line));
  });
  server.on("error", (error) => runtime.log.warn({ err: error }, "commands cannot reach this server"));
  server.listen(path);
  return () => server.close();
}

export async function sendTask(dataDir: string, name: TaskName, words: string[]): Promise<string> {
  const outgoing = request({ socketPath: socketPath(dataDir), method: "POST" });
  const [response] = (await once(outgoing.end(JSON.stringify({ name, words })), "response").catch(() => {
    throw new OperatorError(
      "The database is in use, and no server answers. It may be starting. Try again in a minute.",
    );
  })) as [IncomingMessage];
  const line = await text(response);
  if (response.statusCode !== 200) throw new OperatorError(line);
  return line;
}
