import { spawn } from "node:child_process";
import { once } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";
import { stripVTControlCharacters } from "node:util";
import { offlineExpo } from "./expo-settings";

export interface Suite {
  name: string;
  /** Run in a shell, from the repository's root. */
  command: string;
  env?: Record<string, string>;
}

const HUNG_AFTER_MS = 45 * 60_000;

interface Tally {
  passed: number;
  failed: number;
}

/** Bun, Jest and Playwright all close with "12 pass…" and "3 fail…", each in its own layout. */
function countIn(output: string, word: "pass" | "fail"): number {
  const closingLine = new RegExp(`^(?:Tests:.*?)? +(\\d+) ${word}(?:ed)?(?:$|,| \\()`, "gm");
  return Number([...output.matchAll(closingLine)].at(-1)?.[1] ?? 0);
}

async function runSuite({ name, command, env }: Suite, live: boolean): Promise<Tally> {
  console.log(`Started: ${name}`);
  const startedAt = Date.now();
  const child = spawn(command, {
    shell: true,
    stdio: ["ignore", "pipe", "pipe"],
    env: { ...process.env, TEST_DATABASE_URL: undefined, ...offlineExpo, ...env },
  });
  let output = "";
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding("utf8").on("data", (text: string) => {
      output += stripVTControlCharacters(text);
      if (live) process.stdout.write(text);
    });
  }
  const [exitCode] = await Promise.race([
    once(child, "close"),
    sleep(HUNG_AFTER_MS, ["hung"], { ref: false }),
  ]);
  const passed = countIn(output, "pass");
  // A suite that crashed, hung or ran nothing, has failed whatever it counted.
  const failed = Math.max(countIn(output, "fail"), exitCode === 0 && passed > 0 ? 0 : 1);
  if (failed > 0 && !live) console.log(output);
  const seconds = Math.round((Date.now() - startedAt) / 1000);
  console.log(`${failed > 0 ? "FAILED" : "Passed"}: ${name} (${passed} of ${passed + failed}, ${seconds} s)`);
  return { passed, failed };
}

/** Runs the suites in order, `lanes` at a time, and sets the exit code. With words, only those named by one. */
export async function runSuites(
  suites: Suite[],
  { lanes, words }: { lanes: number; words: string[] },
): Promise<void> {
  const waiting = suites.filter(
    ({ name }) => words.length === 0 || words.some((word) => name.includes(word)),
  );
  const live = waiting.length === 1;
  const total: Tally = { passed: 0, failed: 0 };
  const lane = async (): Promise<void> => {
    for (let suite = waiting.shift(); suite; suite = waiting.shift()) {
      const { passed, failed } = await runSuite(suite, live);
      total.passed += passed;
      total.failed += failed;
    }
  };
  await Promise.all(Array.from({ length: lanes }, lane));
  console.log(`${total.passed} passed, ${total.failed} failed`);
  process.exitCode = total.failed > 0 || total.passed === 0 ? 1 : 0;
}
