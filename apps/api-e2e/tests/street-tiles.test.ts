import { expect, test } from "bun:test";
import { createHash } from "node:crypto";
import { readFileSync } from "node:fs";
import { writeDemoStreets } from "@watch/api/features/map/demo-streets";
import { replaceStreetFile, streetFilePath } from "@watch/api/features/map/street-file";
import { createTransport } from "@watch/client-core/platform/http/api";
import { downloadTiles } from "@watch/client-core/features/map/street-tiles";
import { ok, visitor } from "@watch/test-utils/http";
import { signUp } from "@watch/test-utils/people";
import { serverForSuite } from "./suite";

const server = await serverForSuite();
const { dataDir } = server.runtime.settings;
const anna = await signUp(server, "Anna");
const offer = async () => (await ok(anna.get("/map/streets"))).tiles;
const rangePath = (version, length = 7) =>
  `/map/streets.pmtiles?version=${version}&offset=0&length=${length}`;

test("street tiles are offered as soon as they are imported, to those who are signed in", async () => {
  expect(await offer()).toBeNull();
  await writeDemoStreets(dataDir);

  const file = readFileSync(streetFilePath(dataDir));
  const { version, bytes } = await offer();
  expect([version, bytes]).toEqual([createHash("md5").update(file).digest("hex"), file.length]);
  expect(String(await ok(anna.get(rangePath(version))))).toBe("PMTiles");
  expect((await visitor(server).get(rangePath(version))).status).toBe(401);
  expect((await anna.get(rangePath(version, 1e9))).status).toBe(422);
});

test("the app downloads the whole file in parts, and never mixes two versions", async () => {
  const transport = createTransport(server.url);
  const api = (endpoint, input) => transport.call(endpoint, input, { accessToken: anna.accessToken });
  const file = Buffer.alloc(700_000, "streets");
  await replaceStreetFile(dataDir, file);
  const before = await offer();

  expect(Buffer.concat(await downloadTiles(api, before)).equals(file)).toBe(true);
  await writeDemoStreets(dataDir);
  await expect(downloadTiles(api, before)).rejects.toMatchObject({ status: 404 });
});
