import { type RefObject, useRef } from "react";

type Following<Scroller> = { ref: RefObject<Scroller | null>; onContentSizeChange: () => void };

/** Props for a scroll view, which goes to its end once an addition has been laid out. */
export function useFollowEnd<Scroller extends { scrollToEnd(): void }>(
  additions: number = 0,
): Following<Scroller> {
  const ref = useRef<Scroller>(null);
  const followed = useRef(additions);

  function follow(): void {
    if (followed.current !== additions) ref.current?.scrollToEnd();
    followed.current = additions;
  }

  return { ref, onContentSizeChange: follow };
}
