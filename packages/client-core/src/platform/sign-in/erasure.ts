import { erasePhotosExcept } from "#platform/session/photo-store";
import { writesKey } from "#platform/write-queue/stored-writes";
import { accountKeyPrefix, storagePrefix, userIdInKey } from "#platform/session/account";
import type { Device } from "#platform/session/device";
import type { Credentials } from "#platform/session/credentials";

export const interruptedAlertKey = "interrupted-alert";

/** For someone who has chosen to sign out. Their photos are erased by the next `eraseOtherAccounts`. */
export function giveUpUnsentWrites({ storage }: Device, credentials: Credentials): Promise<void> {
  return storage.removeItem(storagePrefix(credentials) + writesKey);
}

/** Keeps only an unsent alert, unsent writes and their photos, which exist nowhere else, until their author signs in again. */
export async function eraseOtherAccounts(device: Device, signedIn: Credentials | null): Promise<void> {
  const { storage, photos } = device;
  const owners = signedIn ? [signedIn.userId] : [];
  const others = (await storage.getAllKeys()).filter(
    (key) => key.startsWith(accountKeyPrefix) && !(signedIn && key.startsWith(storagePrefix(signedIn))),
  );
  await Promise.all(
    others.map(async (key) => {
      if (key.endsWith(interruptedAlertKey)) return;
      if (key.endsWith(writesKey) && (await storage.getItem(key)) !== "[]") owners.push(userIdInKey(key));
      else await storage.removeItem(key);
    }),
  );
  // A browser that refuses to store photos holds none, and must still sign in and out.
  await erasePhotosExcept(photos, owners).catch(() => {});
}
