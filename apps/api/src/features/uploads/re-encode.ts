import { t } from "@watch/shared/i18n/translate";
import { sizes } from "@watch/shared/limits";
import pLimit from "p-limit";
import { invalid, tooLarge } from "#platform/errors";

const acceptedFormats: string[] = ["jpeg", "png", "webp"];
// Above the app's own 70, so that a second encoding loses little.
const QUALITY = 80;

// Decoding one photo can take 400 MB.
const oneAtATime = pLimit(1);

function notAPhoto(): never {
  throw invalid({ file: t("That file is damaged, or is not a JPEG, PNG or WebP photo. Save it as a JPEG.") });
}

/** An upright JPEG no larger than `sizes.photoLongEdge`. Only the pixels are kept: no position, camera or time. */
export function reEncode(bytes: Uint8Array): Promise<Buffer> {
  return oneAtATime(() => convert(bytes));
}

async function convert(bytes: Uint8Array): Promise<Buffer> {
  // A large native library, which a server that is sent no photos never needs.
  const { default: sharp } = await import("sharp");
  sharp.cache(false);
  sharp.concurrency(1);
  if (bytes.length === 0) notAPhoto();
  // Reading the header decodes nothing. Cameras write files that cause harmless warnings.
  const image = sharp(bytes, { limitInputPixels: false, failOn: "error" });
  const { format, width, height, channels, isProgressive } = await image.metadata().catch(notAPhoto);
  if (!acceptedFormats.includes(format)) notAPhoto();
  if (width * height > sizes.photoPixels) {
    throw tooLarge(
      t("That photo is too large. The limit is {limit} megapixels.", { limit: sizes.photoPixels / 1e6 }),
    );
  }
  // A progressive file cannot be decoded a few rows at a time.
  if (isProgressive && width * height * channels * 2 > sizes.photoDecodingBytes)
    throw tooLarge(t("That photo is too large. Make it smaller first."));
  return image
    .autoOrient()
    .resize(sizes.photoLongEdge, sizes.photoLongEdge, { fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" })
    .jpeg({ quality: QUALITY })
    .toBuffer()
    .catch(notAPhoto);
}
