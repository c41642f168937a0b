import type { DocumentPickerAsset } from "expo-document-picker";
import { File } from "expo-file-system";

/** The picker's copy is deleted, so that a list of residents does not linger in the cache. */
export async function takeBytes({ uri }: DocumentPickerAsset): Promise<ArrayBuffer> {
  const copy = new File(uri);
  try {
    return await copy.arrayBuffer();
  } finally {
    copy.delete();
  }
}
