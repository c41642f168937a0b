import type { Group } from "@watch/shared/contracts/groups";
import { spacedJoinCode } from "@watch/shared/contracts/join-code";
import { joinLink } from "@watch/shared/contracts/screens";
import { t } from "@watch/shared/i18n/translate";
import Share2 from "lucide-react-native/icons/share-2";
import { type ReactNode, useEffect } from "react";
import { Platform } from "react-native";
import { borrowCatalogue } from "@/device/language/catalogues";
import { wordedIn } from "@/device/language/language";
import { canShareText, shareText } from "@/device/sharing/share-text";
import { radius, space } from "@/theme/scales";
import { themedStyles } from "@/theme/theme";
import { Button } from "@/ui/Button";
import { Row, Stack } from "@/ui/Stack";
import { Text } from "@/ui/Text";
import { CopyButton } from "@/ui/CopyButton";
import { toastError } from "@/ui/toast";

type Props = { code: string; group: Group; publicUrl: string };

/** A code and its link, to copy or share. */
export function CodeBox({ code, group, publicUrl }: Props): ReactNode {
  const styles = useStyles();
  const link = joinLink(publicUrl, code);
  const message = (): string =>
    t("Join {groupName} on Neighbourhood Watch: {link}\nIn the app, the code is {code}", {
      groupName: group.name,
      link,
      code: spacedJoinCode(code),
    });

  // Fetched ahead, since a browser shares only straight after a tap.
  useEffect(() => {
    if (canShareText) borrowCatalogue(group.language).catch(() => {});
  }, [group.language]);
  return (
    <Stack>
      <Stack gap="xs" style={styles.box}>
        <Text
          centred
          role="none"
          selectable
          style={styles.code}
          variant={code.length > 8 ? "heading" : "display"}
        >
          {spacedJoinCode(code)}
        </Text>
        <Text centred selectable tone="muted" variant="secondary">
          {link}
        </Text>
      </Stack>
      <Row wrap>
        <CopyButton kind="blue" label={t("Copy link")} text={link} />
        <CopyButton kind="outline" label={t("Copy code")} text={code} />
        {canShareText && (
          <Button
            grow
            icon={Share2}
            kind="outline"
            label={t("Share")}
            onPress={() => void wordedIn(group.language, message).then(shareText, toastError)}
          />
        )}
      </Row>
    </Stack>
  );
}

const useStyles = themedStyles((colours) => ({
  box: {
    padding: space.md,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colours.line,
    backgroundColor: colours.page,
  },
  code: { fontFamily: Platform.select({ ios: "Menlo", default: "monospace" }), letterSpacing: 2 },
}));
