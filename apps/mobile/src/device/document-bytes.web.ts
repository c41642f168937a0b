import type { DocumentPickerAsset } from "expo-document-picker";

export function takeBytes({ file, uri }: DocumentPickerAsset): Promise<ArrayBuffer> {
  URL.revokeObjectURL(uri);
  return (file ?? new Blob()).arrayBuffer();
}
