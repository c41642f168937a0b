import { expect, test } from "bun:test";
import { existsSync, statSync } from "node:fs";
import { basename, dirname } from "node:path";
import { photoPath } from "@watch/api/features/uploads/photo-files";
import { sizes } from "@watch/shared/limits";
import { ok, visitor } from "@watch/test-utils/http";
import { groupOf, signUp } from "@watch/test-utils/people";
import { cameraPhoto, reportBy, reportFields, upload, uploadedPhoto } from "@watch/test-utils/reports";
import { millisecondsInHour } from "date-fns/constants";
import sharp from "sharp";
import { serverForSuite } from "./suite";

const server = await serverForSuite();
const people = (...names) => Promise.all(names.map((name) => signUp(server, name)));
const fileOf = (url) => photoPath(server.runtime.settings, basename(url));
const statusesAt = (url, ...askers) =>
  Promise.all(askers.map(async (asker) => (await asker.get(url)).status));

test.each([
  [[4000, 3000, 6], { width: 1200, height: 1600 }],
  [[800, 600, 1], { width: 800, height: 600 }],
])("a photo %p is stored upright, never enlarged and with no metadata", async (camera, size) => {
  const [anna] = await people("Anna");
  const original = await cameraPhoto(...camera);
  expect((await sharp(original).metadata()).exif).toBeDefined();
  const { url } = await ok(upload(anna, original));
  const stored = await sharp(await ok(anna.get(url))).metadata();
  expect(stored).toMatchObject({ format: "jpeg", ...size });
  expect([stored.exif, stored.xmp, stored.orientation]).toEqual([undefined, undefined, undefined]);
});

test.skipIf(process.platform === "win32")("only the server's own user can read photos on disk", async () => {
  const file = fileOf(await uploadedPhoto(await signUp(server, "Anna")));
  expect([statSync(file).mode & 0o777, statSync(dirname(file)).mode & 0o777]).toEqual([0o600, 0o700]);
});

test("what is not a whole photo, or is too large, is refused with the reason", async () => {
  const [anna] = await people("Anna");
  const photo = await cameraPhoto();
  const drawing = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');
  for (const bytes of [
    Buffer.alloc(0),
    Buffer.from("Minutes"),
    drawing,
    photo.subarray(0, photo.length - 1500),
  ]) {
    expect(await upload(anna, bytes)).toMatchObject({
      status: 422,
      body: { message: expect.stringContaining("JPEG") },
    });
  }
  expect((await anna.post("/uploads", { file: "photo.jpg" })).status).toBe(422);
  expect((await upload(anna, Buffer.alloc(sizes.photoBytes + 1))).status).toBe(413);
  const vast = await sharp({ create: { width: 8100, height: 8100, channels: 3, background: "white" } })
    .png()
    .toBuffer();
  expect(await upload(anna, vast)).toMatchObject({
    status: 413,
    body: { message: expect.stringContaining("megapixels") },
  });
});

test("a report's photo is served to those who may see the report, and erased with it", async () => {
  const [anna, bo, cleo] = await people("Anna", "Bo", "Cleo");
  const group = await groupOf([anna, bo]);
  await groupOf([cleo, bo]);
  const url = await uploadedPhoto(bo);
  expect(await statusesAt(url, bo, anna)).toEqual([200, 403]);
  const { id } = await reportBy(bo, [group], { photoUrls: [url] });
  expect(await statusesAt(url, anna, cleo, visitor(server))).toEqual([200, 403, 401]);

  await ok(bo.delete(`/reports/${id}`));
  expect(await statusesAt(url, anna, bo)).toEqual([404, 404]);
  expect(existsSync(fileOf(url))).toBe(false);
});

test("deleting a group erases the photos of reports that were in no other", async () => {
  const [anna] = await people("Anna");
  const [deleted, other] = [await groupOf([anna]), await groupOf([anna])];
  const urls = [await uploadedPhoto(anna), await uploadedPhoto(anna)];
  await reportBy(anna, [deleted], { photoUrls: [urls[0]] });
  await reportBy(anna, [deleted, other], { photoUrls: [urls[1]] });
  await ok(anna.delete(`/groups/${deleted.id}`));
  expect(urls.map((url) => existsSync(fileOf(url)))).toEqual([false, true]);
});

test("a profile photo is served to people who share a group, and erased when replaced", async () => {
  const [anna, bo, eve] = await people("Anna", "Bo", "Eve");
  await groupOf([anna, bo]);
  const [first, second] = [await uploadedPhoto(anna), await uploadedPhoto(anna)];
  await ok(anna.patch("/me", { photoUrl: first }));
  await ok(anna.patch("/me", { photoUrl: first }));
  expect((await ok(anna.patch("/me", { areaLabel: "North" }))).photoUrl).toBe(first);
  expect(await statusesAt(first, bo, eve)).toEqual([200, 403]);

  await ok(anna.patch("/me", { photoUrl: second }));
  expect([first, second].map((url) => existsSync(fileOf(url)))).toEqual([false, true]);
  await ok(anna.patch("/me", { photoUrl: null }));
  expect(existsSync(fileOf(second))).toBe(false);
});

test("only one's own upload can be attached, and only once", async () => {
  const [anna, bo] = await people("Anna", "Bo");
  const group = await groupOf([anna, bo]);
  const url = await uploadedPhoto(anna);
  expect((await bo.patch("/me", { photoUrl: url })).status).toBe(422);
  expect((await bo.post("/reports", reportFields([group], { photoUrls: [url] }))).status).toBe(422);
  await reportBy(anna, [group], { photoUrls: [url] });
  expect((await anna.patch("/me", { photoUrl: url })).status).toBe(422);
});

test("an upload that is not attached within a day is cleared away", async () => {
  const [anna] = await people("Anna");
  const urls = [await uploadedPhoto(anna), await uploadedPhoto(anna), await uploadedPhoto(anna)];
  await ok(anna.patch("/me", { photoUrl: urls[0] }));
  await reportBy(anna, [await groupOf([anna])], { photoUrls: [urls[1]] });
  const onDisk = () => urls.map((url) => existsSync(fileOf(url)));
  await server.skip(23 * millisecondsInHour);
  expect(onDisk()).toEqual([true, true, true]);
  await server.skip(millisecondsInHour);
  expect(onDisk()).toEqual([true, true, false]);
});
