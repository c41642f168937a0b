import { type ReactNode, startTransition, useCallback, useEffect, useState } from "react";
import { View } from "react-native";
import { loadRest } from "./load-rest";
import { OpenedContext } from "./opened";
import { Opening } from "./Opening";
import type { Rest } from "./rest";
import { Surroundings } from "./Surroundings";

/** The Emergency button comes first. The session and the screens start behind it, once it has been drawn. */
export function App(): ReactNode {
  const [drawn, setDrawn] = useState(false);
  const [rest, setRest] = useState<Rest | null>(null);
  const [screens, setScreens] = useState<ReactNode>(null);
  const [opened, setOpened] = useState(false);
  const onDrawn = useCallback(() => setDrawn(true), []);
  const onOver = useCallback(() => setOpened(true), []);

  useEffect(() => void loadRest().then(setRest), []);
  useEffect(() => {
    // As a transition, drawing the screens gives way to any touch.
    if (drawn) return rest?.start((ready) => startTransition(() => setScreens(ready)));
  }, [drawn, rest]);

  return (
    <Surroundings>
      <View aria-hidden={!opened} collapsable={false} style={{ flex: 1 }}>
        <OpenedContext value={opened}>{screens}</OpenedContext>
      </View>
      {!opened && <Opening appIsReady={screens !== null} onDrawn={onDrawn} onOver={onOver} />}
    </Surroundings>
  );
}
