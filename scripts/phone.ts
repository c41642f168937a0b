// The server and Expo's dev server together, for a phone on the same network. Options go to `expo start`.
import { spawn } from "node:child_process";
import { networkInterfaces } from "node:os";
import { explainFailure } from "@watch/api/ops/cli/explain-failure";
import { OperatorError } from "@watch/api/platform/operator-error";
import { serve } from "@watch/api/ops/cli/serve";
import { settingsFromEnvironment } from "@watch/api/ops/cli/settings";

/** Home networks come first, since VPNs and containers tend to take the other private ranges. */
function addressOnNetwork(): string {
  const addresses = Object.values(networkInterfaces())
    .flatMap((entries) => entries ?? [])
    .filter(({ family, internal }) => family === "IPv4" && !internal)
    .map(({ address }) => address);
  const address = addresses.find((each) => each.startsWith("192.168.")) ?? addresses[0];
  if (address) return address;
  throw new OperatorError("This machine is on no network. Join the phone's Wi-Fi, or set HOST.");
}

try {
  process.umask(0o077);
  const settings = settingsFromEnvironment();
  const host = process.env.HOST || addressOnNetwork();
  const serverUrl = await serve({ ...settings, host });
  const expo = spawn("npx", ["expo", "start", ...process.argv.slice(2)], {
    cwd: "apps/mobile",
    stdio: "inherit",
    shell: process.platform === "win32",
    env: {
      ...process.env,
      EXPO_NO_TELEMETRY: "1",
      EXPO_PUBLIC_SERVER_URL: serverUrl,
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
    },
  });
  expo.on("exit", () => process.emit("SIGTERM"));
} catch (error) {
  console.error(explainFailure(error));
  process.exit(1);
}
