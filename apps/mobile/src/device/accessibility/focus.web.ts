export function takeFocus(view: HTMLElement): () => void {
  const previous = document.activeElement;
  if (!view.contains(previous)) view.focus({ preventScroll: true });
  return () => {
    if (previous instanceof HTMLElement) previous.focus({ preventScroll: true });
  };
}
