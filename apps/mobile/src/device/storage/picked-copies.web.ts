import type { DocumentPickerAsset } from "expo-document-picker";

export function discardCopy(uri: string): void {
  URL.revokeObjectURL(uri);
}

export function readCopy({ file }: DocumentPickerAsset): Promise<ArrayBuffer> {
  return (file ?? new Blob()).arrayBuffer();
}
