/** Something that took longer than this to arrive was held up on the way. */
export const HELD_UP_MS = 1000;

/** A stalled connection delivers all that it held at once. This gives the rest, such as an ending, time to arrive. */
export function restOfBacklog(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 750));
}
