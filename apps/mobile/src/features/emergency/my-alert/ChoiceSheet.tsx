import { errorMessage } from "@watch/client-core/platform/http/errors";
import { t } from "@watch/shared/i18n/translate";
import type { ReactNode } from "react";
import { Button } from "@/ui/Button";
import type { Glyph } from "@/ui/Icon";
import { Callout } from "@/ui/Callout";
import { Sheet } from "@/ui/Sheet";
import { Stack } from "@/ui/Stack";
import { TapGuard } from "@/ui/TapGuard";

type ChoiceSheetProps<Value> = {
  title: string;
  subtitle: string;
  choices: { value: Value; label: string; icon?: Glyph }[];
  onChoose: (value: Value) => void;
  onClose: () => void;
  /** The choice that is on its way to the server. */
  busyWith?: Value;
  failure?: { title: string; error: Error | null };
};

/** A sheet of large buttons. It ignores the second tap of a double tap that opened it. */
export function ChoiceSheet<Value extends string>(props: ChoiceSheetProps<Value>): ReactNode {
  const { choices, onChoose, busyWith, failure, ...sheet } = props;
  return (
    <Sheet {...sheet} large>
      <Stack gap="sm">
        {failure?.error && (
          <Callout kind="danger" message={errorMessage(failure.error)} title={failure.title} />
        )}
        {choices.map(({ value, label, icon }) => (
          <Button
            busy={value === busyWith}
            disabled={busyWith !== undefined && value !== busyWith}
            icon={icon}
            key={value}
            kind="grey"
            label={label}
            onPress={() => onChoose(value)}
            size="large"
          />
        ))}
        <Button kind="outline" label={t("Not now")} onPress={sheet.onClose} size="large" />
        <TapGuard />
      </Stack>
    </Sheet>
  );
}
