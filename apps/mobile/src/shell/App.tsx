import { type ReactNode, useCallback, useEffect, useState } from "react";
import { loadRest } from "./load-rest";
import { Opening } from "./Opening";
import type { Rest } from "./rest";
import { Surroundings } from "./Surroundings";

/** The Emergency button comes first. The session and the screens start once it has been drawn. */
export function App(): ReactNode {
  const [drawn, setDrawn] = useState(false);
  const [rest, setRest] = useState<Rest | null>(null);
  const [screens, setScreens] = useState<ReactNode>(null);
  const onDrawn = useCallback(() => setDrawn(true), []);

  useEffect(() => void loadRest().then(setRest), []);
  useEffect(() => (drawn ? rest?.start(setScreens) : undefined), [drawn, rest]);

  return <Surroundings>{screens ?? <Opening onDrawn={onDrawn} />}</Surroundings>;
}
