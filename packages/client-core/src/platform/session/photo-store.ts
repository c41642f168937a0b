import type { UploadId, UserId } from "@watch/shared/contracts/ids";

/** A photo that was just picked. Its `uri` is in a cache, which the phone may empty at any time. */
export interface LocalPhoto {
  id: UploadId;
  uri: string;
}

/** Where photos wait for a connection: they are too large for key-value storage, and a cache may be emptied. */
export interface PhotoStore {
  keep(name: string, uri: string): Promise<void>;
  /** Something that an image can show, or null if it is gone. */
  uriOf(name: string): Promise<string | null>;
  /** Something that `FormData` can send, or null if it is gone. */
  formPart(name: string): Promise<Blob | null>;
  remove(name: string): Promise<void>;
  names(): Promise<string[]>;
}

export function photoName(userId: UserId, photoId: UploadId): string {
  return `${userId}.${photoId}.jpg`;
}

export async function erasePhotosExcept(store: PhotoStore, userIds: UserId[]): Promise<void> {
  const names = (await store.names()).filter((name) => !userIds.some((id) => name.startsWith(`${id}.`)));
  await Promise.all(names.map((name) => store.remove(name)));
}
