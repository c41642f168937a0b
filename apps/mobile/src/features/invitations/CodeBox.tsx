import { spacedJoinCode } from "@watch/shared/contracts/join-code";
import { joinLink } from "@watch/shared/contracts/screens";
import Share2 from "lucide-react-native/icons/share-2";
import type { ReactNode } from "react";
import { Platform } from "react-native";
import { canShareText, shareText } from "@/device/sharing/share-text";
import { radius, space } from "@/theme/scales";
import { themedStyles } from "@/theme/theme";
import { Button } from "@/ui/Button";
import { Row, Stack } from "@/ui/Stack";
import { Text } from "@/ui/Text";
import { CopyButton } from "@/ui/CopyButton";

type Props = { code: string; groupName: string; publicUrl: string };

/** A code and its link, to copy or share. */
export function CodeBox({ code, groupName, publicUrl }: Props): ReactNode {
  const styles = useStyles();
  const link = joinLink(publicUrl, code);
  const message = `Join ${groupName} on Neighbourhood Watch: ${link}\nIn the app, the code is ${spacedJoinCode(code)}`;
  return (
    <Stack>
      <Stack gap="xs" style={styles.box}>
        <Text centred role="none" selectable style={styles.code} variant="display">
          {spacedJoinCode(code)}
        </Text>
        <Text centred selectable tone="muted" variant="secondary">
          {link}
        </Text>
      </Stack>
      <Row wrap>
        <CopyButton kind="blue" label="Copy link" text={link} />
        <CopyButton kind="outline" label="Copy code" text={code} />
        {canShareText && (
          <Button grow icon={Share2} kind="outline" label="Share" onPress={() => void shareText(message)} />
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
