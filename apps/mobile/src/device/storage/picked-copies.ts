import type { DocumentPickerAsset } from "expo-document-picker";
import { File } from "expo-file-system";

/** A picker leaves a copy in the cache: a list of residents, or a photo with its position. */
export function discardCopy(uri: string): void {
  const copy = new File(uri);
  if (copy.exists) copy.delete();
}

export function readCopy({ uri }: DocumentPickerAsset): Promise<ArrayBuffer> {
  return new File(uri).arrayBuffer();
}
