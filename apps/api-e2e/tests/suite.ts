import { afterAll, setDefaultTimeout } from "bun:test";
import { startTestServer } from "@watch/test-utils/in-process-server";

/** One server for the test file that awaits this at its top. */
export async function serverForSuite(options?: Parameters<typeof startTestServer>[0]) {
  setDefaultTimeout(60_000);
  const server = await startTestServer(options);
  afterAll(() => server.stop());
  return server;
}
