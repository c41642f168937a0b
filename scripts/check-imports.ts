// Refuses import circles, between files and between folders, and any import of a feature by platform/.
import { execSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";
import { dirname, relative, resolve } from "node:path";
import { type Import, importFaults } from "./import-rules";

const SOURCE = /^(apps|packages)\/[^/]+\/src\/.*(?<!\.test)\.tsx?$/;
const OWN_MODULE = /(?:from |import |import\()"((?:\.|#|@\/|@watch\/)[^"]*)"/g;

function importsOf(from: string): Import[] {
  return [...readFileSync(from, "utf8").matchAll(OWN_MODULE)]
    .map(([, name = ""]) => name)
    .filter((name) => !name.startsWith("@watch/map-page/"))
    .map((name) => ({ from, to: relative(".", Bun.resolveSync(name, resolve(dirname(from)))) }))
    .filter(({ to }) => SOURCE.test(to));
}

const files = execSync("git ls-files --cached --others --exclude-standard", { encoding: "utf8" })
  .split("\n")
  .filter((file) => SOURCE.test(file) && existsSync(file));
const faults = importFaults(files.flatMap(importsOf));
for (const fault of faults) console.error(`${fault}\n`);
process.exitCode = faults.length > 0 ? 1 : 0;
