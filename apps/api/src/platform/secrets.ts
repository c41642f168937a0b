import { createHmac, hkdfSync, randomBytes, randomUUID } from "node:crypto";
import { link, mkdir, readFile, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { CompactEncrypt, compactDecrypt } from "jose";
import { z } from "zod";
import { SECRETS } from "./files/data-folder";
import { syncPath } from "@watch/durable-files/sync-path";

export interface Secrets {
  accessTokenKey: CryptoKey;
  /** A keyed hash: it can be compared, but not reversed or guessed from the database alone. */
  fingerprint(text: string): string;
  /** Encrypts something that must wait in the database, such as a code that is yet to be mailed. */
  seal(text: string): Promise<string>;
  unseal(sealed: string): Promise<string>;
}

const secretsFile = z.object({ rootKey: z.base64url().min(43) });

/** Linking a finished file into place lets two servers start together and agree on one key. */
async function readOrCreateRootKey(dataDir: string): Promise<Buffer> {
  const path = join(dataDir, SECRETS);
  const stored = await readFile(path, "utf8").catch((error: NodeJS.ErrnoException) => {
    if (error.code !== "ENOENT") throw error;
  });
  if (stored !== undefined) return Buffer.from(secretsFile.parse(JSON.parse(stored)).rootKey, "base64url");

  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  const draft = `${path}.${randomUUID()}`;
  const contents = JSON.stringify({ rootKey: randomBytes(32).toString("base64url") });
  await writeFile(draft, contents, { mode: 0o600, flush: true });
  await link(draft, path).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== "EEXIST") throw error;
  });
  await rm(draft);
  syncPath(dataDir);
  return readOrCreateRootKey(dataDir);
}

export async function loadSecrets(dataDir: string): Promise<Secrets> {
  const rootKey = await readOrCreateRootKey(dataDir);
  const keyFor = (purpose: string): Uint8Array<ArrayBuffer> =>
    new Uint8Array(hkdfSync("sha256", rootKey, "", purpose, 32));
  const fingerprintKey = keyFor("fingerprints");
  const sealKey = keyFor("seals");
  return {
    accessTokenKey: await crypto.subtle.importKey(
      "raw",
      keyFor("access tokens"),
      { name: "HMAC", hash: "SHA-256" },
      false,
      ["sign", "verify"],
    ),
    fingerprint: (text) => createHmac("sha256", fingerprintKey).update(text).digest("base64url"),
    seal: (text) =>
      new CompactEncrypt(Buffer.from(text))
        .setProtectedHeader({ alg: "dir", enc: "A256GCM" })
        .encrypt(sealKey),
    unseal: async (sealed) => new TextDecoder().decode((await compactDecrypt(sealed, sealKey)).plaintext),
  };
}
