import { kindNames } from "@watch/shared/rules/alert-words";
import { type ReactNode, useCallback, useEffect } from "react";
import { captureBackPress } from "@/device/lifecycle/back-press";
import { LoadingState } from "@/ui/States";
import { Text } from "@/ui/Text";
import { KindStep } from "../flow/KindStep";
import { CallFirst } from "../parts/CallFirst";
import { Frame } from "../parts/Frame";
import type { EarlyProgress } from "./early-flow";

type EarlyFlowProps = { progress: EarlyProgress; onProgress: (progress: EarlyProgress | null) => void };

/** The flow as far as Call 112, which needs neither the session nor the navigator. */
export function EarlyFlow({ progress: { kind }, onProgress }: EarlyFlowProps): ReactNode {
  const onBack = useCallback(() => onProgress(kind && { kind: null }), [kind, onProgress]);
  useEffect(() => captureBackPress(onBack), [onBack]);

  if (!kind) return <KindStep onBack={onBack} onChoose={(chosen) => onProgress({ kind: chosen })} />;
  return (
    <Frame onBack={onBack} title={kindNames[kind]}>
      <CallFirst />
      <Text>You can alert your groups next, as soon as the app has opened.</Text>
      <LoadingState label="Opening the app" />
    </Frame>
  );
}
