// Runs a folder of long tests, two files at a time. Further words choose files by name.
import { readdirSync } from "node:fs";
import { runSuites } from "./suites";

const [folder = "."] = process.argv.slice(2);
const suites = readdirSync(folder)
  .filter((file) => file.endsWith(".test.ts"))
  .toSorted()
  .map((file) => ({ name: file, command: `bun test ./${folder}/${file}` }));

await runSuites(suites, { lanes: 2, words: process.argv.slice(3) });
// Ends any suite that hung.
process.exit();
