import { type ImageRef, SaveFormat } from "expo-image-manipulator";

/**
 * JPEG turns what is transparent black, and the library cannot fill a background on a phone.
 * So a picture that may be transparent stays a PNG, and the server puts it on white.
 */
export async function savePhoto(image: ImageRef, quality: number, mimeType: string): Promise<string> {
  const format = /png|webp|gif/.test(mimeType) ? SaveFormat.PNG : SaveFormat.JPEG;
  return (await image.saveAsync({ format, compress: quality })).uri;
}
