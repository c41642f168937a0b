import { sizes } from "@watch/shared/limits";
import { invalid, tooLarge } from "#platform/errors";

const acceptedFormats: string[] = ["jpeg", "png", "webp"];
// Above the app's own 70, so that a second encoding loses little.
const QUALITY = 80;

function notAPhoto(): never {
  throw invalid({ file: "That file is damaged, or is not a JPEG, PNG or WebP photo. Save it as a JPEG." });
}

/** An upright JPEG no larger than `sizes.photoLongEdge`. Only the pixels are kept: no position, camera or time. */
export async function reEncode(bytes: Uint8Array): Promise<Buffer> {
  // A large native library, which a server that is sent no photos never needs.
  const { default: sharp } = await import("sharp");
  if (bytes.length === 0) notAPhoto();
  // Reading the header decodes nothing. Cameras write files that cause harmless warnings.
  const image = sharp(bytes, { limitInputPixels: false, failOn: "error" });
  const { format, width, height } = await image.metadata().catch(notAPhoto);
  if (!acceptedFormats.includes(format)) notAPhoto();
  if (width * height > sizes.photoPixels) {
    throw tooLarge(`That photo is too large. The limit is ${sizes.photoPixels / 1e6} megapixels.`);
  }
  return image
    .autoOrient()
    .resize(sizes.photoLongEdge, sizes.photoLongEdge, { fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" })
    .jpeg({ quality: QUALITY })
    .toBuffer()
    .catch(notAPhoto);
}
