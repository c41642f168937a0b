import { expect, type FrameLocator, type Page } from "@playwright/test";

export function mapOf(page: Page, title: string = "Map of reports and alerts"): FrameLocator {
  return page.getByTitle(title).contentFrame();
}

/** Land alone is one colour. Streets, houses and their names make many. */
export async function expectStreets(map: FrameLocator): Promise<void> {
  const colours = (): Promise<number> =>
    map
      .locator("canvas")
      .evaluateAll((tiles: HTMLCanvasElement[]) =>
        Math.max(
          ...tiles.map(
            (tile) =>
              new Set(new Uint32Array(tile.getContext("2d")!.getImageData(0, 0, 256, 256).data.buffer)).size,
          ),
        ),
      );
  await expect.poll(colours).toBeGreaterThan(100);
}
