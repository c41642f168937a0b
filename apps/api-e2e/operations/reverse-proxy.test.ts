import { afterAll, expect, test } from "bun:test";
import { execFileSync, spawn } from "node:child_process";
import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { eventually } from "@watch/test-utils/eventually";
import { freePort } from "@watch/test-utils/free-port";
import { io } from "socket.io-client";
import { fire, street } from "../tests/alert-scene";
import { operatorsMachine } from "./setting";

const { install } = await operatorsMachine({ withPostgres: false });
const nginx = Bun.which("nginx", { PATH: `${process.env.PATH}:/usr/sbin` });

/** The shipped configuration, with only its ports and certificate changed. Returns the certificate. */
function startProxy({ folder, url }, port) {
  const [key, certificate] = [join(folder, "privkey.pem"), join(folder, "fullchain.pem")];
  const request = "req -x509 -newkey rsa:2048 -nodes -subj /CN=watch -addext subjectAltName=IP:127.0.0.1";
  execFileSync("openssl", [...request.split(" "), "-keyout", key, "-out", certificate], { stdio: "ignore" });
  const site = readFileSync(new URL("../../../deploy/nginx.conf", import.meta.url), "utf8")
    .replace("listen 443", `listen 127.0.0.1:${port}`)
    .replace("http://127.0.0.1:3000", url)
    .replaceAll("/etc/letsencrypt/live/watch.example.org", folder);
  const temporary = ["client_body", "proxy", "fastcgi", "uwsgi", "scgi"].map(
    (kind) => `${kind}_temp_path ${folder}/${kind};`,
  );
  const main = `daemon off; master_process off; pid ${folder}/nginx.pid; events {}`;
  writeFileSync(join(folder, "nginx.conf"), `${main} http { ${temporary.join(" ")} ${site} }`);
  const proxy = spawn(nginx, ["-e", "stderr", "-c", join(folder, "nginx.conf")], { stdio: "inherit" });
  afterAll(() => void proxy.kill());
  return readFileSync(certificate, "utf8");
}

test.skipIf(!nginx)("behind nginx, HTTPS and WebSockets carry an alert", async () => {
  const port = await freePort();
  const publicUrl = `https://127.0.0.1:${port}`;
  const watch = await (
    await install({ quickStart: true, env: { PUBLIC_URL: publicUrl, TRUST_PROXY: "on" } })
  ).start();
  const ca = startProxy(watch, port);
  const about = await eventually(() => fetch(`${publicUrl}/about`, { tls: { ca } }));
  expect(await about.json()).toMatchObject({ publicUrl });

  const { anna, bo, group } = await street(watch);
  const socket = io(publicUrl, { auth: { token: bo.accessToken }, transports: ["websocket"], ca });
  const received = [];
  socket.on("alert:new", ({ id }) => received.push(id));
  await eventually(() => socket.connected);
  const alert = await fire(anna, [group]);
  await eventually(() => received.length > 0);
  socket.close();
  expect(received).toEqual([alert.id]);
});
