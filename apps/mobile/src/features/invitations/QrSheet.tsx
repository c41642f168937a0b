import { spacedJoinCode } from "@watch/shared/contracts/join-code";
import { joinLink } from "@watch/shared/contracts/screens";
import { t } from "@watch/shared/i18n/translate";
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { SvgXml } from "react-native-svg";
import { space } from "@/theme/scales";
import { Sheet } from "@/ui/Sheet";
import { Stack } from "@/ui/Stack";
import { Text } from "@/ui/Text";
import { qrCodeSvg } from "./qr-code";

const LARGEST_SIZE = 280;

type QrSheetProps = { code: string; groupName: string; publicUrl: string; onClose: () => void };

export function QrSheet({ code, groupName, publicUrl, onClose }: QrSheetProps): ReactNode {
  // A camera cannot read a square that is cut off.
  const size = Math.min(LARGEST_SIZE, useWindowDimensions().width - 2 * space.lg);
  return (
    <Sheet onClose={onClose} title={t("Scan to join")}>
      <Stack centred>
        <View aria-label={t("QR code of the invitation link")} role="img">
          <SvgXml height={size} width={size} xml={qrCodeSvg(joinLink(publicUrl, code))} />
        </View>
        <Text variant="large">{spacedJoinCode(code)}</Text>
        <Text centred tone="muted" variant="message">
          {t("Point a phone’s camera at the square to join {groupName}.", { groupName })}
        </Text>
      </Stack>
    </Sheet>
  );
}
