import { type DoctorOptions, startChecks } from "#ops/doctor/checks";
import type { Settings } from "#platform/settings";

const LABELS = { ok: "ok", note: "note", fault: "FAULT" };

export async function doctor(settings: Settings, options: DoctorOptions): Promise<void> {
  let faults = 0;
  for (const [part, check] of Object.entries(startChecks(settings, options))) {
    const { level, text, remedy } = await check;
    const heading = LABELS[level].padEnd(7) + part.padEnd(13);
    console.log(heading + text);
    if (remedy) console.log(" ".repeat(heading.length) + remedy);
    if (level === "fault") faults++;
  }
  console.log(faults > 0 ? `\nFaults to mend: ${faults}.` : "\nNo faults were found.");
  process.exitCode = faults > 0 ? 1 : 0;
}
