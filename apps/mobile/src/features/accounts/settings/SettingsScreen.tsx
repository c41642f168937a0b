import { useMe } from "@watch/client-core/features/accounts/queries";
import { useServerFacts } from "@watch/client-core/platform/query/server-facts";
import { useAccount } from "@watch/client-core/platform/session/hooks";
import { t } from "@watch/shared/i18n/translate";
import Bell from "lucide-react-native/icons/bell";
import BellRing from "lucide-react-native/icons/bell-ring";
import GraduationCap from "lucide-react-native/icons/graduation-cap";
import House from "lucide-react-native/icons/house";
import LogOut from "lucide-react-native/icons/log-out";
import Mail from "lucide-react-native/icons/mail";
import MonitorSmartphone from "lucide-react-native/icons/monitor-smartphone";
import Shield from "lucide-react-native/icons/shield";
import Smartphone from "lucide-react-native/icons/smartphone";
import Trash from "lucide-react-native/icons/trash";
import User from "lucide-react-native/icons/user";
import Ban from "lucide-react-native/icons/ban";
import type { ReactNode } from "react";
import { space } from "@/theme/scales";
import { chooseTheme, useThemeChoice } from "@/theme/theme";
import { RowCard } from "@/ui/Card";
import { ChoiceChips } from "@/ui/ChoiceChips";
import { ListRow } from "@/ui/ListRow";
import { Callout } from "@/ui/Callout";
import { Screen } from "@/ui/Screen";
import { Stack } from "@/ui/Stack";
import { Text } from "@/ui/Text";
import { useCramped } from "@/ui/use-cramped";
import { DeviceRows } from "@/widgets/DeviceRows";
import { NotificationBanner } from "@/widgets/NotificationBanner";
import type { ScreenProps } from "@/navigation/routes";
import { LanguageChoice } from "../language/LanguageChoice";
import { LocationRow } from "./LocationRow";
import { ProfileHeader } from "./ProfileHeader";
import { useAskToSignOut } from "./use-sign-out";

const themes = () =>
  [
    { value: "system", label: t("Automatic") },
    { value: "light", label: t("Light", {}, "theme") },
    { value: "dark", label: t("Dark", {}, "theme") },
  ] as const;

export function SettingsScreen({ navigation }: ScreenProps<"Settings">): ReactNode {
  const me = useMe().data;
  const facts = useServerFacts();
  const theme = useThemeChoice((state) => state.choice);
  const { serverUrl } = useAccount();
  const askToSignOut = useAskToSignOut();

  return (
    <Screen margin="none">
      <ProfileHeader />
      <Stack gap="xxl" style={{ padding: useCramped() ? space.md : space.xl }}>
        <NotificationBanner />
        <RowCard label={t("You")}>
          <ListRow
            chevron
            icon={User}
            onPress={() => navigation.navigate("EditProfile")}
            title={t("Edit profile")}
          />
          <ListRow
            chevron
            icon={House}
            onPress={() => navigation.navigate("HomeAddress")}
            subtitle={me && (me.home?.street ?? t("Add it, so that help finds your door"))}
            title={t("Home address")}
          />
          <ListRow
            chevron
            icon={Ban}
            onPress={() => navigation.navigate("BlockedPeople")}
            title={t("Blocked people")}
          />
          <LanguageChoice />
        </RowCard>
        <RowCard label={t("Alerts")}>
          <ListRow
            chevron
            icon={BellRing}
            onPress={() => navigation.navigate("AlertReach")}
            title={t("Will alerts reach me?")}
          />
          <ListRow
            chevron
            icon={Bell}
            onPress={() => navigation.navigate("NotificationSettings")}
            title={t("Notifications")}
          />
          <LocationRow />
          <ListRow
            chevron
            icon={GraduationCap}
            onPress={() => navigation.navigate("Emergency", { practice: true })}
            subtitle={t("Nothing is sent and nobody is called")}
            title={t("Practise an alert")}
          />
        </RowCard>
        <DeviceRows />
        {facts?.mail === "terminal" && (
          <Callout
            message={t(
              "This server has no e-mail set up. Codes, invitations and alerts are not e-mailed. Ask whoever runs the server.",
            )}
          />
        )}
        <ChoiceChips choices={themes()} label={t("Theme")} onChange={chooseTheme} value={theme} />
        <RowCard label={t("Account")}>
          <ListRow
            chevron
            icon={Mail}
            onPress={() => navigation.navigate("EmailAddress")}
            title={me?.email === null ? t("Add an e-mail address") : t("Change e-mail address")}
          />
          <ListRow
            chevron
            icon={Shield}
            onPress={() => navigation.navigate("YourData")}
            subtitle={t("What is stored, and by whom")}
            title={t("Your data")}
          />
          <ListRow
            chevron
            icon={MonitorSmartphone}
            onPress={() => navigation.navigate("Devices")}
            title={t("Your devices")}
          />
          <ListRow
            chevron
            icon={Smartphone}
            onPress={() => navigation.navigate("OtherDevice")}
            title={t("Sign in on another device")}
          />
          <ListRow icon={LogOut} onPress={() => void askToSignOut()} title={t("Sign out")} tone="danger" />
          <ListRow
            chevron
            icon={Trash}
            onPress={() => navigation.navigate("DeleteAccount")}
            title={t("Delete account")}
            tone="danger"
          />
        </RowCard>
        <Text centred tone="muted" variant="caption">
          {t("Signed in to {host}", { host: new URL(serverUrl).host })}
        </Text>
      </Stack>
    </Screen>
  );
}
