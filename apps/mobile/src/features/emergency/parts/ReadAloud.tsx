import { useMe } from "@watch/client-core/features/accounts/queries";
import type { HomeAddress } from "@watch/shared/contracts/accounts";
import { t } from "@watch/shared/i18n/translate";
import { accuracyWords, positionOf } from "@watch/shared/rules/alert-position";
import { formatCoordinates } from "@watch/shared/rules/coordinates";
import { spokenAddress } from "@watch/shared/rules/home";
import House from "lucide-react-native/icons/house";
import MapPin from "lucide-react-native/icons/map-pin";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import type { ReactNode } from "react";
import { space } from "@/theme/scales";
import { Button } from "@/ui/Button";
import { RowCard } from "@/ui/Card";
import { type Glyph, Icon } from "@/ui/Icon";
import { Row, Stack } from "@/ui/Stack";
import { Text } from "@/ui/Text";
import { useCramped } from "@/ui/use-cramped";
import { askForPosition, useLocatingState } from "./locating";
import { useAway, useCurrentFix } from "./use-away";

function onTwoLines(home: HomeAddress): string {
  return [home.street, spokenAddress({ ...home, street: "" })].filter(Boolean).join("\n");
}

/** What the emergency services ask first, in type that can be read with shaking hands. */
export function ReadAloud({ awayFromHome }: { awayFromHome?: boolean }): ReactNode {
  const home = useMe().data?.home;
  const away = useAway(awayFromHome);
  return (
    <RowCard label={t("Read this out to 112")}>
      {home && !away && <Fact caption={t("Your home address")} icon={House} words={onTwoLines(home)} />}
      <Coordinates />
    </RowCard>
  );
}

function Coordinates(): ReactNode {
  const fix = useCurrentFix();
  const { permission, failed } = useLocatingState();

  if (fix)
    return <Fact caption={accuracyWords(positionOf(fix))} icon={MapPin} words={formatCoordinates(fix)} />;
  const looking = permission === undefined || (permission === "granted" && !failed);
  return (
    <Fact
      caption={t("Tell them the street, or what you can see.")}
      icon={MapPinOff}
      words={looking ? t("Finding your location…") : t("Location unknown")}
    >
      {permission === "undecided" && (
        <Button kind="outline" label={t("Use my location")} onPress={askForPosition} size="large" />
      )}
    </Fact>
  );
}

type FactProps = { icon: Glyph; words: string; caption: string; children?: ReactNode };

function Fact({ icon, words, caption, children }: FactProps): ReactNode {
  return (
    <Stack style={{ paddingHorizontal: space.lg, paddingVertical: space.md }}>
      <Row gap="md">
        {!useCramped() && <Icon glyph={icon} size={28} tone="muted" />}
        <Stack gap="none" grow>
          <Text selectable variant="large">
            {words}
          </Text>
          <Text tone="muted" variant="secondary">
            {caption}
          </Text>
        </Stack>
      </Row>
      {children}
    </Stack>
  );
}
