import { getDocumentAsync } from "expo-document-picker";
import { discardCopy, readCopy } from "../storage/picked-copies";

export type PickedDocument = { name: string; size: number; read: () => Promise<ArrayBuffer> };

/** Offers every file, since phones disagree about a CSV's type. Null when the person chooses none. */
export async function pickDocument(): Promise<PickedDocument | null> {
  const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
  if (!asset) return null;
  const read = (): Promise<ArrayBuffer> => readCopy(asset).finally(() => discardCopy(asset.uri));
  return { name: asset.name, size: asset.size ?? 0, read };
}
