import { ImageManipulator, type ImageRef, SaveFormat } from "expo-image-manipulator";

/** On white, since JPEG turns what is transparent black. */
export async function savePhoto(image: ImageRef, quality: number): Promise<string> {
  const { width, height } = image;
  const onWhite = await ImageManipulator.manipulate(image)
    .extent({ backgroundColor: "white", width, height })
    .renderAsync();
  return (await onWhite.saveAsync({ format: SaveFormat.JPEG, compress: quality })).uri;
}
