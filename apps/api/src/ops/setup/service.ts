import { spawnSync } from "node:child_process";
import { existsSync, mkdirSync } from "node:fs";
import { retry } from "es-toolkit";
import { OperatorError } from "#platform/operator-error";
import { listeningUrl, type Settings } from "#platform/settings";
import { SERVICE_FOLDER, settingsFilePath } from "#platform/settings-file";

const USER = "watch";
const SERVICE = "neighbourhood-watch";

/** Looks where systemd looks. */
function isInstalled(program: string): boolean {
  return ["/usr/local/bin", "/usr/bin"].some((folder) => existsSync(`${folder}/${program}`));
}

/** So that nobody answers every question in vain. */
export function requireReadyMachine(): void {
  if (!isInstalled("systemctl"))
    throw new OperatorError(
      "This needs Linux with systemd, such as Debian. With --root FOLDER it only writes the files.",
    );
  if (process.getuid?.() !== 0)
    throw new OperatorError("Only root can set up a service. Put sudo before the command.");
  if (!isInstalled("caddy")) throw new OperatorError("Install Caddy first: sudo apt install caddy");
  if (!isInstalled(SERVICE))
    throw new OperatorError(
      "Install the package for all users first: sudo npm install --global ./neighbourhood-watch-*.tgz",
    );
}

function run(program: string, ...words: string[]): void {
  if (spawnSync(program, words, { stdio: "inherit" }).status === 0) return;
  throw new OperatorError(
    `This step failed: ${program} ${words.join(" ")}\nYour answers are saved. Mend what it says above, then run setup again.`,
  );
}

export async function startService(settings: Settings): Promise<void> {
  if (spawnSync("id", [USER]).status !== 0) {
    run("useradd", "--system", "--home-dir", SERVICE_FOLDER, "--shell", "/usr/sbin/nologin", USER);
  }
  mkdirSync(settings.dataDir, { recursive: true });
  run(
    "chown",
    "--no-dereference",
    `${USER}:`,
    SERVICE_FOLDER,
    settingsFilePath(SERVICE_FOLDER),
    settings.dataDir,
  );
  run("systemctl", "daemon-reload");
  run("systemctl", "enable", "--quiet", SERVICE, "caddy");
  run("systemctl", "restart", SERVICE);
  run("systemctl", "reload-or-restart", "caddy");

  const ask = (): Promise<Response> =>
    fetch(`${listeningUrl(settings)}/health`, { signal: AbortSignal.timeout(1000) });
  await retry(ask, { retries: 60, delay: 1000 }).catch(() => {
    throw new OperatorError(`The server has not started. This shows why: sudo journalctl -eu ${SERVICE}`);
  });
}
