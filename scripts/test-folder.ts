// Runs one folder of long tests, with their progress on show.
import { runSuites } from "./suites";

const [folder, ...options] = process.argv.slice(2);
const command = `bun test --timeout 600000 ./${folder} ${options.map((option) => JSON.stringify(option)).join(" ")}`;
await runSuites([{ name: String(folder), command }], 1);
// Ends any suite that hung.
process.exit();
