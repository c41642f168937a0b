#!/usr/bin/env node
// npm starts commands on Node. The server runs on the Bun that is installed with it.
import { spawn } from "node:child_process";
import { existsSync } from "node:fs";
import { createRequire } from "node:module";
import { dirname, join } from "node:path";
import { fileURLToPath } from "node:url";

/**
 * Bun's install script moves its program from a package for this platform into `bun` itself.
 * npm may have been told to run no such scripts, so both places are tried.
 * @returns {string}
 */
function findBun() {
  const manifest = createRequire(import.meta.url).resolve("bun/package.json");
  const platform = process.platform === "win32" ? "windows" : process.platform;
  const name = `@oven/bun-${platform}-${process.arch === "arm64" ? "aarch64" : process.arch}`;
  const unmoved = (createRequire(manifest).resolve.paths(name) ?? [])
    .map((modules) => join(modules, name, "bin", platform === "windows" ? "bun.exe" : "bun"))
    .find((path) => existsSync(path));
  return unmoved ?? join(dirname(manifest), "bin", "bun.exe");
}

// A checkout runs from its sources; the package has only their bundle.
const entry = ["../apps/api/src/index.ts", "../apps/api/dist/index.js"]
  .map((path) => fileURLToPath(new URL(path, import.meta.url)))
  .find((path) => existsSync(path));

const server = spawn(
  findBun(),
  ["--no-orphans", "--no-env-file", "--no-install", String(entry), ...process.argv.slice(2)],
  { stdio: "inherit", env: { ...process.env, DO_NOT_TRACK: "1" } },
);
for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => server.kill(signal));
server.on("exit", (code) => (process.exitCode = code ?? 1));
