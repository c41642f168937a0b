/**
 * Lets callers who want the same rows share one query. A lone call runs at once. Calls that arrive while
 * the same read is running share the next one, so nobody gets rows that are older than their call.
 */
export function sharingReads<Rows>(read: (ids: string[]) => Promise<Rows>): (ids: string[]) => Promise<Rows> {
  const running = new Map<string, Promise<Rows>>();
  const waiting = new Map<string, Promise<Rows>>();
  return (ids) => {
    const key = ids.join();
    const start = (): Promise<Rows> => {
      const rows = read(ids).finally(() => running.delete(key));
      waiting.delete(key);
      running.set(key, rows);
      return rows;
    };
    const next = waiting.get(key) ?? running.get(key)?.then(start, start);
    if (next) waiting.set(key, next);
    return next ?? start();
  };
}
