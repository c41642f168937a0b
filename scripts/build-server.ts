// Bundles the server for the package, so that installing it fetches only the root's `dependencies`.
import { copyFileSync, rmSync } from "node:fs";
import { bundledFiles } from "@watch/api/bundled-files";
import manifest from "../package.json";

const OUTPUT = "apps/api/dist";

rmSync(OUTPUT, { recursive: true, force: true });
await Bun.build({
  root: "apps/api/src",
  entrypoints: [
    "apps/api/src/index.ts",
    ...Object.values(bundledFiles).filter((file) => file.endsWith("worker.ts")),
  ],
  outdir: OUTPUT,
  target: "bun",
  splitting: true,
  naming: { chunk: "[name]-[hash].js" },
  // These bring WebAssembly or native code of their own.
  external: Object.keys(manifest.dependencies),
});
copyFileSync(bundledFiles.scalarScript, `${OUTPUT}/scalar.js`);
