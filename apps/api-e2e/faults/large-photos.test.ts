import { expect, test } from "bun:test";
import { readFileSync } from "node:fs";
import { ok } from "@watch/test-utils/http";
import { signUp } from "@watch/test-utils/people";
import { upload } from "@watch/test-utils/reports";
import sharp from "sharp";
import { operatorsMachine } from "../operations/setting";

const { install } = await operatorsMachine({ withPostgres: false });

test.skipIf(process.platform !== "linux")(
  "ten progressive 8000 × 8000 photos at once stay under 1 GB",
  async () => {
    const watch = await (await install({ quickStart: true })).start();
    const anna = await signUp(watch, "Anna");
    const photo = await sharp({ create: { width: 8000, height: 8000, channels: 3, background: "teal" } })
      .jpeg({ progressive: true, chromaSubsampling: "4:4:4" })
      .toBuffer();
    await Promise.all(Array.from({ length: 10 }, () => ok(upload(anna, photo))));
    const peakKb = Number(/VmHWM:\s+(\d+)/.exec(readFileSync(`/proc/${watch.pid}/status`, "utf8"))[1]);
    console.log(`${Math.round(peakKb / 1024)} MB at the peak`);
    expect(peakKb).toBeLessThan(900_000);
  },
);
