import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import { Column, Stack } from "../ui/Stack";
import { LoadingState } from "../ui/States";
import { Call112 } from "../widgets/Call112";

/** Keeps 112 within reach. It is no `Screen`, which would bring the navigator into the first script. */
export function SlowOpening(): ReactNode {
  return (
    <ScrollView contentContainerStyle={{ flexGrow: 1, justifyContent: "center" }}>
      <Column>
        <Stack padded>
          <LoadingState label="Opening the app" />
          <Call112 />
        </Stack>
      </Column>
    </ScrollView>
  );
}
