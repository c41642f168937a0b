// Bundles the server for the package, so that installing it fetches only the root's `dependencies`.
import { rmSync } from "node:fs";
import manifest from "../package.json";

const OUTPUT = "apps/api/dist";

rmSync(OUTPUT, { recursive: true, force: true });
await Bun.build({
  root: "apps/api/src",
  entrypoints: ["apps/api/src/index.ts", "apps/api/src/db/embedded/worker.ts"],
  outdir: OUTPUT,
  target: "bun",
  splitting: true,
  // These bring WebAssembly or native code of their own.
  external: Object.keys(manifest.dependencies),
});
