/** Props that record a list cell's index. */
export function placeInList(index: number): object {
  return { dataSet: { place: index } };
}

/** A list reuses its cells, and moves them on the screen only. The Tab key and screen readers follow the page's order. */
export function restoreReadingOrder(listId: string): void {
  const list = document.getElementById(listId);
  const cells = [...(list?.querySelectorAll<HTMLElement>("[data-place]") ?? [])].sort(
    (a, b) => Number(a.dataset.place) - Number(b.dataset.place),
  );
  // Moving a cell would blur it, so the focused cell stays and the others move around it.
  const focused = cells.findIndex((cell) => cell.contains(document.activeElement));
  const still = focused >= 0 ? focused : Math.floor(cells.length / 2);

  for (let index = still - 1; index >= 0; index--) {
    const [cell, next] = [cells[index], cells[index + 1]];
    if (cell && next && cell.nextSibling !== next) next.before(cell);
  }
  for (let index = still + 1; index < cells.length; index++) {
    const [previous, cell] = [cells[index - 1], cells[index]];
    if (previous && cell && previous.nextSibling !== cell) previous.after(cell);
  }
}
