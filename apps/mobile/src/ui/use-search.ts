import { useEffect, useState } from "react";

const PAUSE_MS = 250;

type Search = {
  /** Spread it on a `SearchField`. */
  field: { value: string; onChangeText: (text: string) => void };
  /** What to ask the server for. It follows the field once the typing pauses. */
  words: string;
};

export function useSearch(): Search {
  const [value, onChangeText] = useState("");
  const [words, setWords] = useState("");

  useEffect(() => {
    const timer = setTimeout(() => setWords(value.trim()), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [value]);

  return { field: { value, onChangeText }, words };
}
