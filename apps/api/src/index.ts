import { resolve } from "node:path";
import { Command } from "commander";
import { kebabCase } from "es-toolkit";
import manifest from "../../../package.json";
import { explainFailure } from "./ops/cli/explain-failure";
import { giveWayToServer } from "./ops/cli/give-way";
import { settingsForCommand as settings, settingsFromEnvironment } from "./ops/cli/settings";
import type { SetupOptions } from "./ops/cli/setup";
import type { DoctorOptions } from "./ops/doctor/checks";
import { mailQuestions, mapQuestions, serverQuestions } from "./ops/setup/questions";

// Everything that the program writes is for its owner only.
process.umask(0o077);

// Each command loads its own code, so the server carries none of the others'.
const program = new Command("neighbourhood-watch")
  .description(manifest.description)
  .version(manifest.version)
  .showHelpAfterError()
  .addHelpText(
    "after",
    `
Settings come from the environment, or from .env in the current folder:
  PORT, HOST, PUBLIC_URL, DATA_DIR, DATABASE_URL, TRUST_PROXY, OPERATOR_EMAIL,
  SMTP_URL, MAIL_FROM, MAIL_PER_HOUR, SMS_URL, SMS_FROM, SMS_PER_MINUTE
After setup, every command but serve finds the service's own settings from any folder.`,
  );

const setup = program.command("setup").description("ask a few questions, and set up the service with HTTPS");
for (const { name, message } of [...serverQuestions, ...mailQuestions, ...mapQuestions]) {
  setup.option(`--${kebabCase(name)} <answer>`, message);
}
setup
  .option("--port <number>", "The port on this machine that Caddy passes requests to (default: 3000)")
  .option("--no-test-mail", "Do not try the mailbox")
  .option("--overwrite", "Change files that exist, without asking", false)
  .option("--root <folder>", "Write the files under this folder, and start nothing")
  .action(async (options: SetupOptions) => (await import("./ops/cli/setup")).setup(options));

program
  .command("doctor")
  .description("check the installation, and say how to mend each fault")
  .option("--dkim-selector <name>", "the name of your mail provider's DKIM key, if it is an unusual one")
  .option("--dns <address>", "ask this name server, like 192.0.2.1 or 127.0.0.1:5353")
  .action(async (options: DoctorOptions) => (await import("./ops/cli/doctor")).doctor(settings(), options));

program
  .command("serve")
  .description("run the server and the web app")
  .action(async () => {
    const { serve } = await import("./ops/cli/serve");
    await serve(settingsFromEnvironment());
  });

program
  .command("backup")
  .description("save the database, photos and secrets to one file, also while the server runs")
  .argument("[file]", "a new file", `watch-backup-${new Date().toISOString().slice(0, 10)}.tar`)
  .action(async (file: string) => (await import("./ops/cli/backup")).backup(settings(), resolve(file)));

program
  .command("restore")
  .description("load a backup, with the server stopped; with DATABASE_URL set, into PostgreSQL")
  .argument("<file>", "a backup")
  .option("--replace", "replace the data that is there now", false)
  .action(async (file: string, options: { replace: boolean }) =>
    (await import("./ops/cli/backup")).restore(settings(), resolve(file), options),
  );

program
  .command("import-map")
  .description("make the street map from an OpenStreetMap extract, also while the server runs")
  .argument("<file>", "an .osm.pbf file of your area, or of a whole region")
  .option("--centre <lat,lng>", "the middle of the area to cut from the file, like 59.3293,18.0686")
  .option("--radius <km>", "how far the map reaches from the centre (default: 3)")
  .action(async (file: string, area: { centre?: string; radius?: string }) => {
    giveWayToServer();
    await (await import("./ops/cli/import-map")).importMap(settings().dataDir, resolve(file), area);
  });

program
  .command("test-mail")
  .description("send one mail through SMTP_URL, and say what the mail server answered")
  .argument("<address>", "where to send it")
  .action(async (address: string) => (await import("./ops/cli/test-mail")).sendTestMail(settings(), address));

program
  .command("approve-group")
  .description("let a new group mail all its invitations")
  .argument("<group>", "the group's name or id")
  .action(async (group: string) =>
    (await import("./ops/cli/run-task")).runTask(settings(), "approve-group", [group]),
  );

program
  .command("appoint-coordinator")
  .description("make someone a coordinator, for a group whose only one is gone")
  .argument("<address>", "the e-mail address that they sign in with")
  .argument("<group>", "the group's name or id")
  .action(async (address: string, group: string) =>
    (await import("./ops/cli/run-task")).runTask(settings(), "appoint-coordinator", [address, group]),
  );

try {
  await program.parseAsync();
} catch (error) {
  console.error(explainFailure(error));
  process.exit(1);
}
