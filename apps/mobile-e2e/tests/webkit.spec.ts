import { setTimeout as sleep } from "node:timers/promises";
import { ok } from "@watch/test-utils/http";
import { alertsOf } from "../support/emergency";
import { street } from "../support/street";
import { expect, test } from "../support/test";
import { openAppAs, startWebKit, webKitBrowser } from "../support/webkit";

test.skip(
  !webKitBrowser,
  "Needs Debian's webkit2gtk-driver, xvfb, xauth, dbus-x11 and gstreamer1.0-plugins-good.",
);

const TAP_FORGOTTEN_MS = 12_000;

/** As the siren starts, a new element is tried too, to show that WebKit would have refused it. */
const listenForSiren = `
  const { play } = HTMLMediaElement.prototype;
  const outcomeOf = (playing) => playing.then(() => "plays", ({ name }) => name);
  navigator.audioSession ??= {};
  HTMLMediaElement.prototype.play = function () {
    const playing = play.call(this);
    if (this.src.includes("emergency")) {
      Promise.all([playing, play.call(new Audio(this.src))].map(outcomeOf)).then(([siren, newElement]) => {
        window.heard = { siren, newElement, session: navigator.audioSession.type };
      });
    }
    return playing;
  };`;

test("in WebKit, someone stays signed in with no storage, is woken long after their last tap, and sends an alert", async ({
  server,
}) => {
  test.slow();
  const { anna, bo, raise } = await street(server);
  await using page = await startWebKit();
  await openAppAs(page, bo);
  await expect.poll(() => page.run("return JSON.stringify(localStorage)")).not.toContain(bo.refreshToken);

  await page.goto(`${server.url}/about`);
  await page.run("localStorage.clear()");
  await page.goto(server.url);
  await page.waitForText("Sound is off");
  await page.waitForText("Nothing has been reported");
  expect(await page.run("return document.body.innerText")).not.toContain("Where should help come?");
  await page.press("Sound is off");
  await page.waitForText("Where should help come?");
  await page.run(listenForSiren);
  await sleep(TAP_FORGOTTEN_MS);

  const alert = await raise(anna, "fire");
  await page.waitForText("Fire: Anna Berg needs help");
  await expect
    .poll(() => page.run("return window.heard"))
    .toEqual({ siren: "plays", newElement: "NotAllowedError", session: "playback" });
  await page.press("Close");
  await ok(anna.post(`/alerts/${alert.id}/resolve`, {}));

  for (const label of ["Emergency", "Injury", "Alert my groups", "Send"]) await page.press(label);
  await expect
    .poll(() => alertsOf(anna))
    .toContainEqual(expect.objectContaining({ kind: "injury", senderId: bo.id }));
});
