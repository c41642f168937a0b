import { type Rest, rest } from "./rest";

export async function loadRest(): Promise<Rest> {
  return rest;
}
