// `npm test` runs every suite; `npm test -- api unit` only those whose names hold one of the words.
import { availableParallelism } from "node:os";
import { findPostgres, PostgresCluster } from "@watch/test-utils/postgres-cluster";
import { runSuites, type Suite } from "./suites";

const BUN_TEST = "bun test --timeout 60000 --only-failures";
const API_TESTS = `${BUN_TEST} ./apps/api-e2e/tests`;

// Each embedded database compiles its WebAssembly anew. In a test, optimising that costs more than it saves.
process.env.BUN_JSC_useOMGJIT = "0";

const postgres = findPostgres() ? await PostgresCluster.create() : null;
if (!postgres)
  console.log("PostgreSQL is not installed, so the API is tested on the embedded database only.");

// The slowest come first.
const suites: Suite[] = [
  {
    name: "browser",
    command: [
      ...(["chromium", "chromium-browser", "google-chrome"].some((name) => Bun.which(name))
        ? []
        : ["playwright install chromium"]),
      "bun scripts/build-web.ts",
      "playwright test --config apps/mobile-e2e --reporter list",
    ].join(" && "),
  },
  { name: "phone app", command: "npm test -w @watch/mobile" },
  { name: "api on the embedded database", command: API_TESTS },
  ...(postgres
    ? [{ name: "api on postgres", command: API_TESTS, env: { TEST_DATABASE_URL: postgres.url } }]
    : []),
  { name: "operations", command: `${BUN_TEST} ./apps/api-e2e/operations` },
  { name: "unit", command: `${BUN_TEST} ./packages ./apps/api ./scripts` },
];

try {
  const lanes = Math.max(2, Math.floor(availableParallelism() * 0.75));
  await runSuites(suites, { lanes, words: process.argv.slice(2) });
} finally {
  await postgres?.remove();
}
// Ends any suite that hung.
process.exit();
