// Bundles the server for the package, so that installing it fetches only the root's `dependencies`.
import { copyFileSync, rmSync } from "node:fs";
import { basename } from "node:path";
import { bundledFiles } from "@watch/api/platform/bundled-files";
import { createTemplate } from "@watch/embedded-postgres/cluster";
import { emptyDatabaseCache } from "@watch/embedded-postgres/paths";
import manifest from "../package.json";

const OUTPUT = "apps/api/dist";

// The output is one flat folder, so `new URL("./NAME.worker.js", import.meta.url)` finds a worker from any chunk.
const workers = ["packages/*/src/*.worker.ts", "apps/api/src/**/*.worker.ts"].flatMap((pattern) => [
  ...new Bun.Glob(pattern).scanSync(),
]);

rmSync(OUTPUT, { recursive: true, force: true });
await Bun.build({
  entrypoints: ["apps/api/src/index.ts", ...workers],
  outdir: OUTPUT,
  target: "bun",
  splitting: true,
  naming: { entry: "[name].js", chunk: "[name]-[hash].js" },
  // These bring WebAssembly or native code of their own.
  external: Object.keys(manifest.dependencies),
});
copyFileSync(bundledFiles.scalarScript, `${OUTPUT}/scalar.js`);
await createTemplate(`${OUTPUT}/${basename(emptyDatabaseCache)}`);
