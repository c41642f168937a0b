import { expect, test } from "bun:test";
import { cpSync, mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { gunzipSync } from "node:zlib";
import { keepDailyBackups } from "@watch/api/ops/backups/daily-backups";
import { createLog } from "@watch/api/platform/log";
import { ok } from "@watch/test-utils/http";
import { asPerson, groupOf, newEmail, signUp } from "@watch/test-utils/people";
import { reportBy, uploadedPhoto } from "@watch/test-utils/reports";
import { administer } from "@watch/test-utils/scratch";
import { create, extract } from "tar";
import { fire, street } from "../tests/alert-scene";
import { operatorsMachine } from "./setting";

const { install, postgres } = await operatorsMachine();
const original = await (await install({ quickStart: true })).start();
const { anna, bo, group } = await street(original);
const photoUrl = await uploadedPhoto(anna);
const photo = await ok(anna.get(photoUrl));
const report = await reportBy(anna, [group], {
  photoUrls: [photoUrl],
  description: 'Å "van" \\ \u2028 😀\nat night',
});
const pdf = await ok(anna.post("/uploads/documents", new Blob(["%PDF-1.4 minutes"])));
await ok(
  anna.post(`/groups/${group.id}/announcements`, { title: "Minutes", text: "From May", files: [pdf] }),
);
// Mail that is still waiting when the backup is made.
original.mailbox.gate = () => 450;
await ok(anna.post(`/groups/${group.id}/invites`, { people: [{ email: newEmail() }] }));
const alert = await fire(anna, [group], { lat: 59.123456789012, lng: 0 });

const backup = join(original.folder, "full.tar");
const made = await original.run(["backup", backup]);
const succeeded = (words) => ({ status: 0, output: expect.stringContaining(words) });
const refused = (words) => ({ status: 1, output: expect.stringContaining(words) });

function unpacked(file) {
  const folder = `${file}-${crypto.randomUUID()}`;
  mkdirSync(folder);
  extract({ file, cwd: folder, sync: true });
  return folder;
}

function withManifest(changes) {
  const folder = unpacked(backup);
  const manifest = join(folder, "manifest.json");
  writeFileSync(manifest, JSON.stringify({ ...JSON.parse(readFileSync(manifest, "utf8")), ...changes }));
  create({ file: `${folder}.tar`, cwd: folder, sync: true }, readdirSync(folder));
  return `${folder}.tar`;
}

/** Every row of a backup, but for the tables that a restore empties or settles. */
function rowsIn(file) {
  const folder = join(unpacked(file), "tables");
  return readdirSync(folder)
    .filter((name) => !/^(outbox|alert_messages|invitations)\./.test(name))
    .flatMap((name) =>
      JSON.parse(gunzipSync(readFileSync(join(folder, name))).toString()).map(
        (row) => name + JSON.stringify(row),
      ),
    )
    .toSorted((a, b) => a.localeCompare(b));
}

test("a backup is made while the server runs, for its owner only, and never over another file", async () => {
  expect(made).toEqual(succeeded("Saving groups"));
  expect(statSync(backup).mode & 0o777).toBe(0o600);
  expect(await original.run(["backup", backup])).toEqual(refused("already exists"));
});

test("a restore brings back data, photos and sign-ins, and sends no old mail or alert", async () => {
  const copy = await install();
  const old = withManifest({ madeAt: new Date(Date.now() - 3_600_000).toISOString() });
  expect(await copy.run(["restore", old])).toEqual(succeeded("must be done again"));
  await copy.start();
  const boAgain = asPerson(copy, bo);
  expect(await ok(boAgain.get(`/reports/${report.id}`))).toEqual(await ok(bo.get(`/reports/${report.id}`)));
  expect(await ok(boAgain.get(photoUrl))).toEqual(photo);
  expect(await ok(boAgain.get(pdf.url))).toEqual(await ok(bo.get(pdf.url)));
  expect(await ok(boAgain.get(`/alerts/${alert.id}`))).toMatchObject({ status: "resolved", lat: alert.lat });
  const { items } = await ok(asPerson(copy, anna).get(`/groups/${group.id}/invites`));
  expect(items).toMatchObject([{ status: "unsent" }]);

  // Counters carry on, so what is new sorts first.
  const later = await reportBy(boAgain, [group]);
  expect((await ok(boAgain.get("/feed"))).items[0].id).toBe(later.id);
  const newcomer = await signUp(copy, "Dee");
  expect(copy.mailbox.all.map(({ to }) => to)).toEqual([newcomer.email]);
});

test("a restore refuses a running server, data that is in place, a cut file and a newer format", async () => {
  expect(await original.run(["restore", backup, "--replace"])).toEqual(refused("Stop it first"));
  const later = await groupOf([bo], { name: "Made after the backup" });
  await original.stop();
  expect(await original.run(["restore", backup])).toEqual(refused("--replace"));
  const cut = join(original.folder, "cut.tar");
  writeFileSync(cut, readFileSync(backup).subarray(0, statSync(backup).size / 2));
  expect(await original.run(["restore", cut, "--replace"])).toEqual(refused("not a whole"));
  const newer = withManifest({ format: 9e12 });
  expect(await original.run(["restore", newer, "--replace"])).toEqual(refused("newer version"));
  await original.start();
  expect((await bo.get(`/groups/${later.id}`)).status).toBe(200);
});

test("a week of daily backups is kept, and one of them replaces a damaged database", async () => {
  const dataDir = original.env.DATA_DIR;
  const folder = join(dataDir, "backups");
  mkdirSync(folder, { recursive: true });
  for (const name of ["daily-2030-05-01.tar", "daily-2030-05-02.tar", "mine.tar"])
    writeFileSync(join(folder, name), "");
  mkdirSync(join(folder, "daily-2030-05-01-photos"));
  await keepDailyBackups({ dataDir }, new Date("2030-05-08T03:00Z"), createLog({ write: () => {} }));
  expect(readdirSync(folder).toSorted()).toEqual([
    "daily-2030-05-02.tar",
    "daily-2030-05-08-photos",
    "daily-2030-05-08.tar",
    "mine.tar",
  ]);
  await keepDailyBackups({ dataDir }, new Date("2040-01-01T03:00Z"), createLog({ write: () => {} }));
  expect(readdirSync(folder)).toContain("daily-2030-05-02.tar");

  await uploadedPhoto(anna);
  await original.stop();
  writeFileSync(join(dataDir, "database/global/pg_control"), "damaged");
  expect(await original.run(["serve"])).toEqual(refused("restore"));
  const daily = join(folder, "daily-2030-05-08.tar");
  expect(await original.run(["restore", daily, "--replace"])).toEqual(succeeded("Restored"));
  await original.start();
  expect(await ok(bo.get(photoUrl))).toEqual(photo);
  expect(readdirSync(join(dataDir, "photos"))).toHaveLength([photoUrl, pdf].length);
});

test.skipIf(!postgres)(
  "after a lost disk, a copy of the daily backups brings back the photos too",
  async () => {
    const replacement = await install({ postgresUrl: postgres.url });
    cpSync(join(original.env.DATA_DIR, "backups"), join(replacement.folder, "saved"), { recursive: true });
    expect(await replacement.run(["restore", "saved/daily-2030-05-08.tar"])).toEqual(succeeded("Restored"));
    expect(await ok(asPerson(await replacement.start(), bo).get(photoUrl))).toEqual(photo);
  },
);

test.skipIf(!postgres)("every row survives the move to PostgreSQL", async () => {
  const moved = await install({ postgresUrl: postgres.url });
  expect(await moved.run(["restore", backup])).toEqual(succeeded("Restored"));
  expect(await moved.run(["backup", "again.tar"])).toEqual(succeeded("Saved"));
  expect(rowsIn(join(moved.folder, "again.tar"))).toEqual(rowsIn(backup));
  expect(await moved.run(["restore", backup])).toEqual(refused("--replace"));

  await moved.start();
  expect(await ok(asPerson(moved, bo).get(`/alerts/${alert.id}`))).toMatchObject({ status: "active" });
  expect(await moved.run(["restore", backup, "--replace"])).toEqual(refused("Stop every server"));
});

test.skipIf(!postgres)("a restored database has the keys and indexes of a new one", async () => {
  const [fresh, restored] = [
    await install({ postgresUrl: postgres.url }),
    await install({ postgresUrl: postgres.url }),
  ];
  await Promise.all([fresh.start(), restored.run(["restore", backup])]);
  const keysOf = async ({ env }) => {
    const keys = `select indexdef from pg_indexes where schemaname = 'public'
      union select conname || pg_get_constraintdef(oid) from pg_constraint order by 1`;
    return (await administer(env.DATABASE_URL, keys)).rows;
  };
  expect(await keysOf(restored)).toEqual(await keysOf(fresh));
});

test.skipIf(!postgres)("a daily backup of PostgreSQL can be restored", async () => {
  const source = await (await install({ postgresUrl: postgres.url })).start();
  const { bo, group } = await street(source);
  const { DATA_DIR: dataDir, DATABASE_URL: databaseUrl } = source.env;
  await keepDailyBackups(
    { dataDir, databaseUrl },
    new Date("2030-05-08T03:00Z"),
    createLog({ write: () => {} }),
  );
  await source.stop();
  const daily = join(dataDir, "backups/daily-2030-05-08.tar");
  const target = await install({ postgresUrl: postgres.url, env: { PORT: source.env.PORT } });
  expect(await target.run(["restore", daily])).toEqual(succeeded("Restored"));
  await target.start();
  expect(await ok(bo.get(`/groups/${group.id}`))).toMatchObject({ name: group.name });
});
