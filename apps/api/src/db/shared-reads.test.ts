import { expect, test } from "bun:test";
import { sharingReads } from "./shared-reads";

function numberedReads(failing?: number) {
  let started = 0;
  return sharingReads(async () => {
    const number = ++started;
    await Bun.sleep(0);
    if (number === failing) throw new Error("The connection was lost.");
    return number;
  });
}

test("callers share a read, but never one that began before they asked", async () => {
  const read = numberedReads();
  expect(await Promise.all([read(["a"]), read(["a"]), read(["b"]), read(["a"])])).toEqual([1, 3, 2, 3]);
  expect(await read(["a"])).toBe(4);
});

test("a failed read fails only its own callers", async () => {
  const read = numberedReads(1);
  const outcomes = await Promise.allSettled([read(["a"]), read(["a"])]);
  expect(outcomes).toMatchObject([{ status: "rejected" }, { value: 2 }]);
});
