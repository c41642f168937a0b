import { join, resolve } from "node:path";
import { parseEnv } from "node:util";
import { agrees, ask } from "#ops/setup/ask";
import { type FileChange, planFiles, writeFiles } from "#ops/setup/files";
import { type Answers, mailQuestions, mapQuestions, serverQuestions } from "#ops/setup/questions";
import { requireReadyMachine, startService } from "#ops/setup/service";
import { answersIn, withAnswers } from "#ops/setup/settings-text";
import { OperatorError } from "#platform/operator-error";
import type { Settings } from "#platform/settings";
import { readSettingsFile, SERVICE_FOLDER } from "#platform/settings-file";
import { explainFailure } from "./explain-failure";
import { giveWayToServer } from "./give-way";
import { importMap } from "./import-map";
import { settingsIn } from "./settings";
import { sendTestMail } from "./test-mail";

export interface SetupOptions extends Partial<Answers> {
  port?: string;
  root?: string;
  overwrite: boolean;
  testMail: boolean;
}

/** Asks until a test mail goes, so that a mistyped password never replaces one that works. */
async function askForSettings(
  folder: string,
  options: SetupOptions,
): Promise<{ text: string; settings: Settings }> {
  const present = readSettingsFile(folder);
  let answers = await ask([...serverQuestions, ...mailQuestions], {
    given: options,
    before: answersIn(present),
  });
  for (;;) {
    const text = withAnswers(present, answers, options.port);
    const settings = settingsIn(folder, parseEnv(text));
    try {
      if (options.testMail) await sendTestMail(settings, answers.operatorEmail);
      return { text, settings };
    } catch (error) {
      console.error(explainFailure(error));
      if (!(await agrees("Correct the mailbox's details?"))) throw new OperatorError("Nothing was changed.");
      answers = { ...answers, ...(await ask(mailQuestions, { given: {}, before: answers })) };
    }
  }
}

async function requireConsent(changes: FileChange[]): Promise<void> {
  const paths = changes.filter(({ before }) => before !== undefined).map(({ path }) => `  ${path}`);
  if (paths.length === 0) return;
  console.log(`These files exist, and have to change:\n${paths.join("\n")}`);
  if (await agrees("Change them? A copy of each is kept, ending in .old")) return;
  throw new OperatorError("Nothing was changed. To allow it, add --overwrite.");
}

export async function setup(options: SetupOptions): Promise<void> {
  const isTrial = options.root !== undefined;
  if (!isTrial) requireReadyMachine();
  const root = resolve(options.root ?? "/");
  const { text, settings } = await askForSettings(join(root, SERVICE_FOLDER), options);
  const { map, centre, radius } = await ask(mapQuestions, { given: options, before: {} });

  const changes = planFiles(root, text, settings);
  if (!options.overwrite) await requireConsent(changes);
  writeFiles(changes);
  for (const { path } of changes) console.log(`Wrote ${path}`);

  console.log(isTrial ? "With --root, nothing is started." : "Starting the server…");
  if (!isTrial) await startService(settings);
  if (map) {
    giveWayToServer();
    await importMap(settings.dataDir, resolve(map), { centre, radius }).catch((error: unknown) => {
      console.error(`${explainFailure(error)}\nAll but the map is set up. Try again with import-map.`);
      process.exitCode = 1;
    });
  }
  console.log(`
Open ${settings.publicUrl} now, sign in, and create your group.
The certificate can take a minute to arrive. To check everything: sudo neighbourhood-watch doctor`);
}
