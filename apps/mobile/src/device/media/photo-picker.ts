import { t } from "@watch/shared/i18n/translate";
import { ImageManipulator } from "expo-image-manipulator";
import {
  getPendingResultAsync,
  type ImagePickerAsset,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";
import { discardCopy } from "../storage/picked-copies";
import { savePhoto } from "./save-photo";

export type PhotoOrigin = "library" | "camera";

/** `uris` are files in the cache. `problem` tells the person about any that could not be added. */
export type Picked = { uris: string[]; problem?: string };

const JPEG_QUALITY = 0.7;
const unreadable = (): string =>
  t("A photo could not be read, and was not added. Save it as a JPEG or PNG and try again.");

async function shrink({ uri, mimeType }: ImagePickerAsset, longEdge: number): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // The size is read after the photo's rotation is applied. Resizing a small photo would enlarge it.
  let image = await context.renderAsync();
  if (Math.max(image.width, image.height) > longEdge) {
    const size = image.width > image.height ? { width: longEdge } : { height: longEdge };
    image.release();
    image = await context.resize(size).renderAsync();
  }
  const saved = await savePhoto(image, JPEG_QUALITY, mimeType ?? "");
  image.release();
  context.release();
  return saved;
}

async function shrinkAll(assets: ImagePickerAsset[], most: number, longEdge: number): Promise<Picked> {
  const picked: Picked = { uris: [] };
  // A browser ignores the selection limit.
  if (assets.length > most)
    picked.problem = t(
      "There was room for only {most} of the {count, plural, one {# photo} other {# photos}} that you chose.",
      { most, count: assets.length },
    );
  // One at a time, since each takes some 50 MB while it is open.
  for (const asset of assets.slice(0, most)) {
    try {
      picked.uris.push(await shrink(asset, longEdge));
    } catch {
      picked.problem = unreadable();
    }
  }
  for (const { uri } of assets) discardCopy(uri);
  return picked;
}

/** Lets the person choose or take photos, and shrinks each to the long edge. Cancelling gives none. */
export async function pickPhotos(origin: PhotoOrigin, most: number, longEdge: number): Promise<Picked> {
  if (origin === "camera" && !(await requestCameraPermissionsAsync()).granted) {
    return {
      uris: [],
      problem: t("The camera is off for this app. Allow it in the phone’s settings, or choose a photo."),
    };
  }
  const launch = origin === "camera" ? launchCameraAsync : launchImageLibraryAsync;
  const result = await launch({
    mediaTypes: "images",
    allowsMultipleSelection: most > 1,
    selectionLimit: most,
  }).catch(() => null);
  if (!result)
    return {
      uris: [],
      problem:
        origin === "camera" ? t("The camera could not be opened. Choose a photo instead.") : unreadable(),
    };

  return shrinkAll(result.assets ?? [], most, longEdge);
}

/** Android may end the app while the camera is open. This returns that photo at the next start, once. */
export async function takeInterruptedPhotos(most: number, longEdge: number): Promise<Picked> {
  const result = await getPendingResultAsync().catch(() => null);
  return shrinkAll((result && "assets" in result && result.assets) || [], most, longEdge);
}
