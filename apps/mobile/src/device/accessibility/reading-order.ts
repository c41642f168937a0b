/** A phone's screen reader goes by where rows are on the screen, so there is nothing to put right. */
export function restoreReadingOrder(_listId: string): void {}

/** Props that mark a list's cell with its place. */
export function placeInList(_index: number): object {
  return {};
}
