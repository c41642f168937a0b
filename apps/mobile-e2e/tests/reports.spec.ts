import { ok } from "@watch/test-utils/http";
import { groupOf, signUp } from "@watch/test-utils/people";
import { cameraPhoto, reportBy, uploadedPhoto } from "@watch/test-utils/reports";
import { listen } from "@watch/test-utils/sockets";
import sharp from "sharp";
import { inspect } from "../support/inspect";
import { button, field, words } from "../support/steps";
import { expect, test } from "../support/test";
import { mapOf } from "../support/map";

const located = { geolocation: { latitude: 59.3293, longitude: 18.0686 }, permissions: ["geolocation"] };
const description = "The shed behind number 12 was broken into, and two bicycles are gone.";

async function neighbours(server) {
  const [anna, bo] = await Promise.all([
    signUp(server, "Anna Lindqvist"),
    signUp(server, "Bo Featherstonehaugh-Bergström"),
  ]);
  return { anna, bo, group: await groupOf([anna, bo]) };
}

async function describeBurglary(page) {
  await page.getByRole("radio", { name: "Burglary" }).click();
  await field(page, "What happened?").fill(description);
}

async function pinMyPosition(page) {
  await button(page, "Use my location").click();
  await expect(words(page, /59\.32930, 18\.06860/)).toBeVisible();
}

async function addPhotos(page, buffers) {
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), button(page, "Add photos").click()]);
  await chooser.setFiles(
    buffers.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: "image/jpeg", buffer })),
  );
}

test("a report that is being written outlives the app, until it is discarded", async ({
  server,
  openApp,
}) => {
  const page = await openApp((await neighbours(server)).bo);
  await button(page, "New report").click();
  await describeBurglary(page);

  await page.reload();
  await expect(field(page, "What happened?")).toHaveValue(description);
  await expect(page.getByRole("radio", { name: "Burglary" })).toBeChecked();

  await button(page, "Back").click();
  await button(page, "New report").click();
  await button(page, "Start again").click();
  await button(page, "Discard report").click();
  await expect(field(page, "What happened?")).toHaveValue("");
});

test("a draft keeps its groups and a transparent sketch, and its pin starts by the last report", async ({
  server,
  openApp,
}) => {
  const { anna, bo, group } = await neighbours(server);
  const other = await groupOf([anna, bo], { name: "Elm Court" });
  await reportBy(anna, [group], { category: "theft", lat: 60.17, lng: 24.94 });
  const page = await openApp(bo, { path: "/reports/new" });
  await describeBurglary(page);
  await expect(mapOf(page, "Map for placing the pin").getByRole("status")).toContainText("60.1");
  await button(page, "Put the pin at the centre").click();
  const clear = { width: 40, height: 40, channels: 4, background: "#00000000" } as const;
  await addPhotos(page, [await sharp({ create: clear }).png().toBuffer()]);
  // The photo moves the groups down as it appears.
  await expect(button(page, "Remove photo 1")).toBeVisible();
  await page.getByRole("checkbox", { name: /Elm Court/ }).check();
  await button(page, "Back").click();
  await button(page, "New report").click();
  await expect(button(page, "Remove photo 1")).toBeVisible();

  await page.reload();
  await button(page, "Post report").click();
  await expect(button(page, /Burglary/)).toHaveText([/Elm Court.*1 photo/]);
  const [report] = (await ok(anna.get("/reports"))).items;
  expect(report).toMatchObject({ groupIds: [other.id], lat: expect.closeTo(60.17, 2) });
  const { channels } = await sharp(await ok(anna.get(report.photoUrls[0]))).stats();
  expect(channels[0].min).toBeGreaterThan(250);
});

test("3. a burglary report with two photos notifies the group and appears on the map", async ({
  server,
  openApp,
}) => {
  const { anna, bo } = await neighbours(server);
  const annasPhone = await listen(anna);
  const [annas, bos] = await Promise.all([openApp(anna), openApp(bo, located)]);
  await expect(words(annas, "Nothing has been reported")).toBeVisible();

  await button(bos, "New report").click();
  await button(bos, "Post report").click();
  await expect(words(bos, "Check: Category, Description, Place")).toBeVisible();
  await inspect(bos, "new-report-errors");
  await describeBurglary(bos);
  await pinMyPosition(bos);
  await addPhotos(bos, [await cameraPhoto(), await cameraPhoto(600, 800)]);
  await button(bos, "Remove photo 2").scrollIntoViewIfNeeded();
  await inspect(bos, "new-report");
  await button(bos, "Post report").click();

  await annasPhone.waitFor("notice:new", ({ title }) => title === "New report: Burglary");
  await expect(button(annas, /Burglary.*2 photos/)).toBeVisible();
  await annas.getByRole("tab", { name: /Map/ }).click();
  await annas
    .frameLocator("iframe")
    .getByRole("button", { name: /Burglary/ })
    .click();
  await expect(words(annas, description).last()).toBeVisible();
});

test("a report is read, commented on, resolved and deleted, and its author sees each step live", async ({
  server,
  openApp,
}) => {
  const { anna, bo, group } = await neighbours(server);
  const photoUrls = [await uploadedPhoto(bo), await uploadedPhoto(bo)];
  const { id } = await reportBy(bo, [group], { description, photoUrls });
  const [annas, bos] = await Promise.all([openApp(anna), openApp(bo, { path: `/reports/${id}` })]);

  await button(annas, /Burglary/).click();
  await expect(annas.getByRole("img", { name: "Photo 2 of 2" })).toHaveJSProperty("naturalWidth", 800);
  await field(annas, "Comment").fill("I saw a white van there at about three.");
  await button(annas, "Send comment").click();
  await expect(words(bos, "I saw a white van")).toBeVisible();
  await button(bos, /Options for the message/).click();
  await expect(button(bos, "Report to the coordinators")).toBeVisible();
  await expect(button(bos, "Delete for everyone")).toHaveCount(0);
  await bos.keyboard.press("Escape");

  await button(annas, "Mark as resolved").click();
  await expect(words(bos, /^Resolved$/)).toBeVisible();
  await words(annas, "I saw a white van").scrollIntoViewIfNeeded();

  await button(annas, "Delete").click();
  await button(annas, "Delete report").click();
  await expect(words(annas, "Nothing has been reported")).toBeVisible();
  await expect(words(bos, "has been deleted")).toBeVisible();
});

test("7. an alarm marked false is updated in every target group, and cannot go back to triggered", async ({
  server,
  openApp,
}) => {
  const { anna, bo } = await neighbours(server);
  const cleo = await signUp(server, "Cleo");
  await groupOf([cleo, bo], { name: "Elm Court Homeowners" });
  const [annas, cleos, bos] = await Promise.all([openApp(anna), openApp(cleo), openApp(bo)]);

  await button(bos, "Burglar alarm").click();
  await bos.getByRole("checkbox", { name: /Birch Lane/ }).click();
  await bos.getByRole("checkbox", { name: /Elm Court/ }).click();
  await field(bos, "Note (optional)").fill("Back door. I am twenty minutes away.");
  await button(bos, "Tell my groups").click();
  for (const page of [annas, cleos]) await expect(button(page, /Bo .*alarm.*Triggered/)).toBeVisible();

  await button(bos, "Back").click();
  await button(bos, "Burglar alarm").click();
  await inspect(bos, "alarm-notice");
  await button(bos, "Mark as false alarm").click();
  for (const page of [annas, cleos]) await expect(button(page, /Bo .*alarm/)).toHaveText([/False alarm/]);
  await expect(button(bos, /^Mark as/)).toHaveText(["Mark as real incident"]);
  await expect(words(bos, /triggered/i)).toHaveCount(0);
});

test("11. a report made in airplane mode is pending, outlasts a restart, and posts once with its photos", async ({
  server,
  openApp,
}) => {
  const { anna, bo, group } = await neighbours(server);
  await reportBy(anna, [group], {
    category: "vandalism",
    description: "The bus shelter’s glass is broken again.",
  });
  await ok(anna.post("/alarm-notices", { groupIds: [group.id], note: "The garage." }));
  const page = await openApp(bo, located);
  await expect(button(page, /Vandalism/)).toBeVisible();

  await page.context().setOffline(true);
  await button(page, "New report").click();
  await describeBurglary(page);
  await pinMyPosition(page);
  await addPhotos(page, [await cameraPhoto(4000, 3000, 6), await cameraPhoto(800, 600)]);
  await expect(button(page, "Remove photo 2")).toBeVisible({ timeout: 60_000 });
  await button(page, "Post report").click();
  await expect(button(page, /Burglary.*Pending/)).toBeVisible();
  await inspect(page, "feed-pending");

  // A browser needs the network to load the app again, so from here only the uploads are cut off.
  await page.route("**/uploads", (request) => request.abort());
  await page.context().setOffline(false);
  await page.reload();
  await expect(button(page, /Burglary.*Pending/)).toBeVisible();
  expect((await ok(anna.get("/reports?category=burglary"))).items).toEqual([]);

  await page.context().setOffline(true);
  await page.unrouteAll();
  await page.context().setOffline(false);
  await expect(button(page, /Burglary/)).toHaveText([/Bo Featherstonehaugh/], { timeout: 60_000 });
  const { items } = await ok(anna.get("/reports?category=burglary"));
  expect(items).toHaveLength(1);
  const photos = await Promise.all(
    items[0].photoUrls.map(async (url) => sharp(await ok(anna.get(url))).metadata()),
  );
  expect(photos.map(({ width, height, exif }) => [width, height, exif])).toEqual([
    [1200, 1600, undefined],
    [800, 600, undefined],
  ]);
});

test("a group's feed counts what is new, shows alerts too, pages, and is read by opening it", async ({
  server,
  openApp,
}) => {
  const { anna, bo, group } = await neighbours(server);
  for (let number = 1; number <= 32; number++)
    await reportBy(anna, [group], { description: `Broken lamp number ${number}.` });
  const alert = await ok(bo.post("/alerts", { kind: "injury", groupIds: [group.id] }));
  await ok(bo.post(`/alerts/${alert.id}/resolve`, { outcome: "safe" }));
  const page = await openApp(anna, { path: "/groups" });
  await expect(button(page, /Birch Lane.*1 unread/)).toBeVisible();
  await ok(bo.post("/alarm-notices", { groupIds: [group.id], note: "The garage." }));
  await button(page, /Birch Lane.*2 unread/).click();

  await expect(button(page, /Ended/)).toBeVisible();
  await expect.poll(async () => (await ok(anna.get(`/groups/${group.id}`))).unread.feed).toBe(0);
  await button(page, /alarm.*Triggered/).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(words(page, "Broken lamp number 1.")).toBeVisible({ timeout: 500 });
  }).toPass();
});

test("a refused report keeps its words, pin and photo, and can be sent to another group", async ({
  server,
  openApp,
}) => {
  const { anna, bo, group } = await neighbours(server);
  const other = await groupOf([anna, bo], { name: "Elm Court Homeowners" });
  const page = await openApp(bo, { path: `/reports/new?groupId=${group.id}` });
  await describeBurglary(page);
  await button(page, "Use my location").click();
  await expect(words(page, "put the pin on the map yourself")).toBeVisible();
  await button(page, "Put the pin at the centre").click();
  await expect(words(page, "too far out for a pin").first()).toBeVisible();
  await expect(words(page, "The pin is at")).toHaveCount(0);
  await expect(async () => {
    await page.getByTitle("Map for placing the pin").click();
    await expect(words(page, "The pin is at")).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [0] });
  await addPhotos(page, [Buffer.from("Not a photo"), await cameraPhoto()]);
  await expect(words(page, "A photo could not be read")).toBeVisible();

  await page.context().setOffline(true);
  await button(page, "Post report").click();
  await ok(anna.patch(`/groups/${group.id}`, { archived: true }));
  await page.context().setOffline(false);
  await button(page, /Burglary.*archived.*Not sent/).click();
  await inspect(page, "feed-refused");
  await button(page, "Edit and send again").click();
  await expect(field(page, "What happened?")).toHaveValue(description);
  await page.getByRole("checkbox", { name: /Elm Court/ }).click();
  await button(page, "Post report").click();

  await expect(button(page, /Burglary/)).toHaveText([/Elm Court.*1 photo/]);
  expect((await ok(anna.get("/reports"))).items).toMatchObject([{ description, groupIds: [other.id] }]);
});
