import { useMyGroups } from "@watch/client-core/features/groups/queries";
import type { ComponentType, ReactNode } from "react";
import { useSoundArmed } from "@/device/media/siren";
import { HomePrompt } from "@/features/accounts/home/HomePrompt";
import { ReachPrompt } from "@/features/notifications/ReachPrompt";
import type { PromptProps } from "@/navigation/routes";
import { useCalm } from "./use-calm";

/** The most pressing first. */
const prompts: ComponentType<PromptProps>[] = [HomePrompt, ReachPrompt];

/** Home asks one thing at most, counting the "Sound is off" strip, and nothing without a group or during an alert. */
export function Prompt(): ReactNode {
  const hasGroups = Boolean(useMyGroups().data?.items.length);
  const isCalm = useCalm();
  const soundIsOff = useSoundArmed() === false;
  if (!hasGroups || !isCalm || soundIsOff) return null;
  return prompts.reduceRight<ReactNode>((otherwise, Next) => <Next otherwise={otherwise} />, null);
}
