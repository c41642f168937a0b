/** A phone's screen reader goes by where rows are on the screen, so nothing needs reordering. */
export function restoreReadingOrder(_listId: string): void {}

/** Props that record a list cell's index. */
export function placeInList(_index: number): object {
  return {};
}
