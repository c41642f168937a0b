import { randomUUID } from "expo-crypto";

/** A version 4 UUID. Hermes has no `crypto` global. */
export function randomId(): string {
  return randomUUID();
}
