import { t } from "@watch/shared/i18n/translate";
import UserPlus from "lucide-react-native/icons/user-plus";
import { type ReactNode, useState } from "react";
import { deviceKind } from "@/device/device-kind";
import { shareFile } from "@/device/sharing/share-file";
import { Button } from "@/ui/Button";
import { SegmentedControl } from "@/ui/SegmentedControl";
import { Stack } from "@/ui/Stack";
import { Text } from "@/ui/Text";
import { toastError } from "@/ui/toast";

// Brand names are not translated.
const systems = [
  { value: "ios", label: "iPhone" },
  { value: "android", label: "Android" },
] as const;

const steps = {
  ios: () => [
    t("2. Open the contact, and tap Edit, then Text Tone."),
    t("3. Turn on Emergency Bypass, and choose a long, loud tone."),
  ],
  android: () => [
    t(
      "2. Open the contact, and tap its star. In Settings, under Do Not Disturb, allow messages from starred contacts.",
    ),
    t("3. At night, use Do Not Disturb with the volume up. A muted Android phone stays silent."),
  ],
};

function saveCard(number: string): Promise<void> {
  const name = t("Neighbourhood Watch");
  const lines = [
    "BEGIN:VCARD",
    "VERSION:3.0",
    `N:;${name};;;`,
    `FN:${name}`,
    `TEL;TYPE=CELL:${number}`,
    "END:VCARD",
    "",
  ];
  return shareFile({ name: "neighbourhood-watch.vcf", mimeType: "text/vcard", content: lines.join("\r\n") });
}

/** The number that texts come from, and how to let it through silent mode. */
export function GatewayContact({ number, onDone }: { number: string | null; onDone: () => void }): ReactNode {
  const [system, setSystem] = useState<keyof typeof steps>(
    deviceKind.system === "android" ? "android" : "ios",
  );
  return (
    <Stack>
      <SegmentedControl label={t("Kind of phone")} onChange={setSystem} segments={systems} value={system} />
      <Text selectable>
        {number
          ? t("1. Alerts come from {number}. Save it as a contact.", { number })
          : t("1. Save the number that sent your code as a contact.")}
      </Text>
      {number && (
        <Button
          icon={UserPlus}
          kind="outline"
          label={t("Get the contact card")}
          onPress={() => void saveCard(number).catch(toastError)}
        />
      )}
      {steps[system]().map((step) => (
        <Text key={step}>{step}</Text>
      ))}
      <Button label={t("I have done this")} onPress={onDone} />
    </Stack>
  );
}
