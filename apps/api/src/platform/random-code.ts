import { randomInt } from "node:crypto";
import { joinCodeAlphabet } from "@watch/shared/contracts/join-code";

/** A code for a person to read and type. */
export function randomCode(length: number): string {
  return Array.from({ length }, () => joinCodeAlphabet[randomInt(joinCodeAlphabet.length)]).join("");
}
