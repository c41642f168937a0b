import { afterAll, expect, test } from "bun:test";
import { execFileSync, spawn } from "node:child_process";
import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { seedMembers } from "@watch/test-utils/crowd";
import { eventually } from "@watch/test-utils/eventually";
import { freePort } from "@watch/test-utils/free-port";
import { startTestServer } from "@watch/test-utils/in-process-server";
import { street } from "../tests/alert-scene";
import { operatorsMachine } from "./setting";

const MEMBERS = 2000;
const { install } = await operatorsMachine({ withPostgres: false });
const nginx = Bun.which("nginx", { PATH: `${process.env.PATH}:/usr/sbin` });
const [port, plainPort] = [await freePort(), await freePort()];
const publicUrl = `https://127.0.0.1:${port}`;
const server = await startTestServer({ env: { PUBLIC_URL: publicUrl, TRUST_PROXY: "on" } });
const { folder } = await install();
let proxy;
afterAll(async () => {
  proxy?.kill();
  await server.stop();
});

/** The shipped configuration in one process, with only its ports and paths changed. Returns the certificate. */
function startProxy() {
  const [key, certificate] = [join(folder, "privkey.pem"), join(folder, "fullchain.pem")];
  const request = "req -x509 -newkey rsa:2048 -nodes -subj /CN=watch -addext subjectAltName=IP:127.0.0.1";
  execFileSync("openssl", [...request.split(" "), "-keyout", key, "-out", certificate], { stdio: "ignore" });
  const temporary = ["client_body", "proxy", "fastcgi", "uwsgi", "scgi"].map(
    (kind) => `${kind}_temp_path ${folder}/${kind};`,
  );
  const config = readFileSync(new URL("../../../deploy/nginx.conf", import.meta.url), "utf8")
    .replace("listen 443", `listen 127.0.0.1:${port}`)
    .replace("listen 80", `listen 127.0.0.1:${plainPort}`)
    .replace("http://127.0.0.1:3000", server.url)
    .replaceAll(/^ *(user|include) .*/gm, "")
    .replaceAll(/\/etc\/letsencrypt\/live\/watch.example.org|\/var\/log\/nginx|\/run/g, folder)
    .replace("http {", `http { ${temporary.join(" ")}`);
  writeFileSync(join(folder, "nginx.conf"), `daemon off; master_process off; ${config}`);
  proxy = spawn(nginx, ["-e", "stderr", "-c", join(folder, "nginx.conf")], { stdio: "inherit" });
  return readFileSync(certificate, "utf8");
}

const tls = nginx && { ca: startProxy() };

/** Speaks just enough Socket.IO to sign in and stay connected. */
function connect({ accessToken }, onEvent) {
  const socket = new WebSocket(`wss://127.0.0.1:${port}/socket.io/?EIO=4&transport=websocket`, { tls });
  return new Promise((resolve, reject) => {
    socket.onclose = ({ reason }) => reject(new Error(reason));
    socket.onmessage = ({ data }) => {
      if (data.startsWith("0")) socket.send(`40${JSON.stringify({ token: accessToken })}`);
      else if (data === "2") socket.send("3");
      else if (data.startsWith("40")) resolve(socket);
      else onEvent(data);
    };
  });
}

test.skipIf(!nginx)("one nginx worker holds 2,000 open apps, and a new alert reaches them all", async () => {
  const about = await eventually(() => fetch(`${publicUrl}/about`, { tls }));
  expect(await about.json()).toMatchObject({ publicUrl });
  const { anna, group } = await street(server);
  const waiting = await seedMembers(server.runtime, group.id, MEMBERS);
  const [sockets, told] = [[], new Set()];
  const open = (member) => connect(member, (data) => data.includes('"alert:new"') && told.add(member.id));
  while (waiting.length > 0) sockets.push(...(await Promise.all(waiting.splice(0, 100).map(open))));

  const response = await fetch(`${publicUrl}/alerts`, {
    method: "POST",
    headers: { authorization: `Bearer ${anna.accessToken}`, "content-type": "application/json" },
    body: JSON.stringify({ kind: "fire", groupIds: [group.id] }),
    tls,
  });
  expect(response.ok).toBe(true);
  await eventually(() => told.size === MEMBERS);
  for (const socket of sockets) socket.close();
});

test.skipIf(!nginx)("nginx logs no secret link, over plain HTTP or with the server down", async () => {
  const link = "/a/SECRET-KEY";
  expect((await fetch(`http://127.0.0.1:${plainPort}${link}`, { redirect: "manual" })).status).toBe(308);
  await server.restart(async () => expect((await fetch(publicUrl + link, { tls })).status).toBe(502));
  for (const log of ["error.log", "access.log"]) {
    expect(readFileSync(join(folder, log), "utf8")).not.toMatch(/SECRET-KEY|127\.0\.0\.1/);
  }
});
