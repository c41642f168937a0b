import { useSessionState } from "@watch/client-core/platform/session/hooks";
import { phoneAppLink } from "@watch/shared/contracts/screens";
import { t } from "@watch/shared/i18n/translate";
import { type ReactNode, useState } from "react";
import { deviceKind } from "@/device/device-kind";
import { openInOtherApp } from "@/device/sharing/other-apps";
import { Button } from "@/ui/Button";
import { Text } from "@/ui/Text";

/** For an invitation that a phone opened in its browser. A browser cannot tell whether the app is installed. */
export function OpenInApp({ path }: { path: string }): ReactNode {
  const { serverUrl } = useSessionState();
  const [tried, setTried] = useState(false);
  if (!deviceKind.inBrowser || deviceKind.system === "computer") return null;

  return (
    <>
      <Button
        kind="outline"
        label={t("Open in the app")}
        onPress={() => {
          setTried(true);
          void openInOtherApp(phoneAppLink(serverUrl, path));
        }}
      />
      {tried && (
        <Text centred tone="muted" variant="secondary">
          {t(
            "If nothing opens, go on here. If the app is on your home screen, you can also open it there and choose “Join with code”.",
          )}
        </Text>
      )}
    </>
  );
}
