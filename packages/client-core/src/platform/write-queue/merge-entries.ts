import { hashKey } from "@tanstack/react-query";

function without<Entry>(entries: Entry[], others: Entry[], identify: (entry: Entry) => unknown[]): Entry[] {
  const unwanted = new Set(others.map((entry) => hashKey(identify(entry))));
  return entries.filter((entry) => !unwanted.has(hashKey(identify(entry))));
}

/** Applies the change from `before` to `after` to a stored list. An entry that this tab left alone stays as stored. */
export function mergeEntries<Entry>(
  stored: Entry[],
  before: Entry[],
  after: Entry[],
  keyOf: (entry: Entry) => unknown[],
): Entry[] {
  const whole = (entry: Entry): unknown[] => [entry];
  const added = without(after, before, whole);
  const kept = without(stored, without(before, after, whole), whole);
  return [...added, ...without(kept, added, keyOf)];
}
