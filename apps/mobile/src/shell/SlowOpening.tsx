import type { ReactNode } from "react";
import { Screen } from "@/ui/Screen";
import { LoadingState } from "@/ui/States";
import { Call112 } from "@/widgets/Call112";

/** Keeps 112 within reach. */
export function SlowOpening(): ReactNode {
  return (
    <Screen centred>
      <LoadingState label="Opening the app" />
      <Call112 />
    </Screen>
  );
}
