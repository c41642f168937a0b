import { expect, test } from "bun:test";
import { readFileSync } from "node:fs";
import { request } from "node:http";
import { Readable } from "node:stream";
import { ok } from "@watch/test-utils/http";
import { cameraPhoto, upload } from "@watch/test-utils/reports";
import { workbookOf } from "@watch/resident-list/test/workbook";
import { fire, street } from "../tests/alert-scene";
import { operatorsMachine } from "./setting";

// Taking in any of these whole needs a gigabyte or so. The caps leave room for a slow machine.
const MOST_EXTRA_MEGABYTES = 300;
const MOST_MS = 30_000;

const { install } = await operatorsMachine({ withPostgres: false });
const watch = await (await install({ quickStart: true })).start();
const { anna, group } = await street(watch);
const preview = `/groups/${group.id}/invites/preview`;
const megabyte = Buffer.alloc(2 ** 20, " ");

function megabytesInUse() {
  return Number(/VmRSS:\s+(\d+)/.exec(readFileSync(`/proc/${watch.pid}/status`, "utf8"))[1]) / 1024;
}

/** Keeps sending until the server answers. It then hangs up, which a busy sender may notice first. */
function sendGigabyte(path, headers = {}) {
  return new Promise((resolve) => {
    const sending = request(watch.url + path, {
      method: "POST",
      agent: false,
      headers: { authorization: `Bearer ${anna.accessToken}`, ...headers },
    });
    sending.on("error", () => resolve({ status: "hung up" }));
    sending.on("response", ({ statusCode }) => {
      resolve({ status: statusCode });
      sending.destroy();
    });
    Readable.from(Array.from({ length: 1024 }, () => megabyte)).pipe(sending);
  });
}

/** A small JPEG whose header claims 900 megapixels. */
async function vastPhoto() {
  const jpeg = await cameraPhoto();
  const frame = jpeg.lastIndexOf(Buffer.from([0xff, 0xc0, 0x00, 0x11]));
  for (const side of [5, 7]) jpeg.writeUInt16BE(30_000, frame + side);
  return jpeg;
}

test.skipIf(process.platform !== "linux").each([
  ["a JSON body that states its length", () => sendGigabyte("/groups", { "content-length": 2 ** 30 })],
  ["a JSON body that does not", () => sendGigabyte("/auth/request")],
  ["a photo", () => sendGigabyte("/uploads")],
  ["a resident list", () => sendGigabyte(preview)],
  ["a photo of 900 megapixels", async () => upload(anna, await vastPhoto())],
  [
    "a workbook that unpacks to 200 MB",
    () => anna.post(preview, Buffer.from(workbookOf({ A: " ".repeat(200e6) }))),
  ],
  [
    "a workbook of 17 billion cells",
    () =>
      anna.post(
        preview,
        Buffer.from(workbookOf({ A: '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>' })),
      ),
  ],
])(
  "%s is refused within the caps on memory and time",
  async (_, send) => {
    const samples = [megabytesInUse()];
    const sampling = setInterval(() => samples.push(megabytesInUse()), 10);
    const { status } = await send().finally(() => clearInterval(sampling));
    expect(status).toBeOneOf([413, "hung up"]);
    expect(Math.max(...samples, megabytesInUse()) - samples[0]).toBeLessThan(MOST_EXTRA_MEGABYTES);
  },
  MOST_MS,
);

test("and the server still carries an alert", async () => {
  expect((await ok(anna.get(`/alerts/${(await fire(anna, [group])).id}`))).status).toBe("active");
});
