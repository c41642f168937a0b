import { expect, spyOn, test } from "bun:test";
import fs from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { openFolder } from "./cluster";

test("each commit is synced to disk once before it is acknowledged, and a read never", async () => {
  const folder = fs.mkdtempSync(join(tmpdir(), "embedded-fsync-"));
  const pglite = await openFolder(folder);
  await pglite.exec("create table scratch (id int)");
  const fsync = spyOn(fs, "fsyncSync");
  try {
    for (let commits = 1; commits <= 20; commits++) {
      await pglite.exec("insert into scratch values (1)");
      await pglite.exec("select * from scratch");
      expect(fsync).toHaveBeenCalledTimes(commits);
    }
  } finally {
    fsync.mockRestore();
    await pglite.close();
    fs.rmSync(folder, { recursive: true });
  }
}, 60_000);
