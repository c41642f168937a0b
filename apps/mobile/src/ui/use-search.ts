import { useEffect, useState } from "react";

const PAUSE_MS = 250;

type Search = {
  /** Spread it on a `SearchField`. */
  field: { value: string; onChangeText: (text: string) => void };
  /** What to ask the server for. It follows the field once the typing pauses. */
  words: string;
};

export function useSearch(initial: string = ""): Search {
  const [value, onChangeText] = useState(initial);
  const [words, setWords] = useState(initial);

  useEffect(() => {
    const timer = setTimeout(() => setWords(value.trim()), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [value]);

  return { field: { value, onChangeText }, words };
}
