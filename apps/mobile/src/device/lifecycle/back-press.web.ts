export function captureBackPress(onPress: () => void): () => void {
  const listener = (event: KeyboardEvent): void => {
    if (event.key === "Escape") onPress();
  };
  document.addEventListener("keyup", listener);
  return () => document.removeEventListener("keyup", listener);
}
