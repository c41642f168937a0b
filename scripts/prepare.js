// npm runs `prepare` after every install in a checkout too, where there is nothing to package.
import { execSync } from "node:child_process";

const { npm_command: command, _PACOTE_NO_PREPARE_: fromGitUrl, WATCH_INSTALLING: nested } = process.env;
if (!nested && (command === "pack" || command === "publish" || fromGitUrl)) {
  execSync("npm run build", {
    stdio: ["ignore", process.stderr, process.stderr],
    env: { ...process.env, npm_config_global: "false", npm_config_dry_run: "false" },
  });
}
