/** Joins lines of node ids that meet end to end, whichever way they run. */
export function joinLines(lines: number[][]): number[][] {
  const unused = new Set(lines);
  const linesByEnd = Map.groupBy(
    lines.flatMap((line) => [line[0], line.at(-1)].map((end) => ({ end, line }))),
    ({ end }) => end,
  );

  function extend(joined: number[]): number[] {
    while (!isRing(joined)) {
      const end = joined.at(-1);
      const next = linesByEnd.get(end)?.find(({ line }) => unused.has(line))?.line;
      if (!next) break;
      unused.delete(next);
      for (const id of (next[0] === end ? next : next.toReversed()).slice(1)) joined.push(id);
    }
    return joined;
  }

  const result: number[][] = [];
  for (const line of unused) {
    unused.delete(line);
    result.push(extend(extend([...line]).toReversed()));
  }
  return result;
}

export function isRing(nodeIds: number[]): boolean {
  return nodeIds.length > 3 && nodeIds[0] === nodeIds.at(-1);
}
