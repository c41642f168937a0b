import { expect, type Page } from "@playwright/test";

/** Notes every sound that the page starts, but for the silence that arms the siren. */
export function listenForSounds(page: Page): Promise<unknown> {
  return page.addInitScript(`{
    window.sounds = [];
    const { play, pause } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      if (this.sound) this.sound.stopped = true;
      if (!this.src.startsWith("data:")) sounds.push((this.sound = { src: this.src }));
      return play.call(this);
    };
    HTMLMediaElement.prototype.pause = function () { if (this.sound) this.sound.stopped = true; pause.call(this); };
  }`);
}

/** Options for `openApp`. */
export const listening = { before: listenForSounds };

export function soundsEverPlayed(page: Page): Promise<number> {
  return page.evaluate("sounds.length");
}

export async function expectSounding(page: Page, ...names: ("emergency" | "drill")[]): Promise<void> {
  await expect
    .poll(() =>
      page.evaluate(
        `sounds.filter((sound) => !sound.stopped).map(({ src }) => src.split("/").pop().split(".")[0])`,
      ),
    )
    .toEqual(names);
}
