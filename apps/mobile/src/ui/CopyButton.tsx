import { t } from "@watch/shared/i18n/translate";
import Check from "lucide-react-native/icons/check";
import Copy from "lucide-react-native/icons/copy";
import { type ReactNode, useEffect, useState } from "react";
import { announce } from "@/device/accessibility/announce";
import { copyText } from "@/device/sharing/clipboard";
import { Button, type ButtonKind } from "./Button";
import { toastError } from "./toast";

const TICK_MS = 2000;

export function CopyButton({
  label,
  text,
  kind,
}: {
  label: string;
  text: string;
  kind: ButtonKind;
}): ReactNode {
  const [copied, setCopied] = useState(false);

  useEffect(() => {
    if (!copied) return undefined;
    announce(t("Copied"));
    const timer = setTimeout(() => setCopied(false), TICK_MS);
    return () => clearTimeout(timer);
  }, [copied]);

  async function copy(): Promise<void> {
    if (await copyText(text)) setCopied(true);
    else toastError(t("That could not be copied. Select the text and copy it by hand."));
  }

  const look = copied
    ? ({ label: t("Copied"), icon: Check, kind: "green" } as const)
    : { label, icon: Copy, kind };
  return <Button grow onPress={() => void copy()} {...look} />;
}
