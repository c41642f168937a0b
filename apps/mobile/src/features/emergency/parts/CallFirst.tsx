import type { ReactNode } from "react";
import { Text } from "@/ui/Text";

export function CallFirst(): ReactNode {
  return (
    <Text>
      <Text tone="strong" weight="bold">
        Call first, if you can.
      </Text>{" "}
      This app does not contact the emergency services.
    </Text>
  );
}
