// Refuses import circles, between files and between folders, any import of a feature by platform/,
// and imports against the order of the app's layers.
import { execSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";
import { dirname, relative, resolve } from "node:path";
import { type Import, importFaults } from "./import-rules";

const SOURCE = /^(apps|packages)\/[^/]+\/src\/.*(?<!\.test)\.tsx?$/;
const MODULE = /(?:from |import |import\()"([^"]+)"/g;
const OWN_MODULE = /^(\.|#|@\/|@watch\/(?!map-page\/))/;

function importsOf(from: string): Import[] {
  return [...readFileSync(from, "utf8").matchAll(MODULE)].flatMap(([, name = ""]) => {
    if (!OWN_MODULE.test(name)) return { from, to: name };
    const to = relative(".", Bun.resolveSync(name, resolve(dirname(from))));
    return SOURCE.test(to) ? { from, to } : [];
  });
}

const files = execSync("git ls-files --cached --others --exclude-standard", { encoding: "utf8" })
  .split("\n")
  .filter((file) => SOURCE.test(file) && existsSync(file));
const faults = importFaults(files.flatMap(importsOf));
for (const fault of faults) console.error(`${fault}\n`);
process.exitCode = faults.length > 0 ? 1 : 0;
