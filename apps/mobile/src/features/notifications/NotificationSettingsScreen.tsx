import { useMyGroups } from "@watch/client-core/features/groups/queries";
import { useSetToggles, useToggles } from "@watch/client-core/features/notifications/queries";
import type { GroupToggles, TogglesOfGroup } from "@watch/shared/contracts/notifications";
import { t } from "@watch/shared/i18n/translate";
import BellRing from "lucide-react-native/icons/bell-ring";
import KeyRound from "lucide-react-native/icons/key-round";
import type { ReactNode } from "react";
import { RowCard } from "@/ui/Card";
import { ListRow } from "@/ui/ListRow";
import { Screen } from "@/ui/Screen";
import { EmptyState, Loaded } from "@/ui/States";
import { toastError } from "@/ui/toast";
import { SwitchRow } from "@/ui/ToggleRows";
import { NotificationBanner } from "@/widgets/NotificationBanner";
import type { ScreenProps } from "@/navigation/routes";
import { NewsByMail } from "./NewsByMail";

type ToggleProps = { toggles: TogglesOfGroup; name: keyof GroupToggles; title: string };

function Toggle({ toggles, name, title }: ToggleProps): ReactNode {
  const change = useSetToggles();
  return (
    <SwitchRow
      checked={change.isPending ? change.variables.body[name] === true : toggles[name]}
      onChange={(on) =>
        change.mutate({ params: { id: toggles.groupId }, body: { [name]: on } }, { onError: toastError })
      }
      title={title}
    />
  );
}

export function NotificationSettingsScreen({ navigation }: ScreenProps<"NotificationSettings">): ReactNode {
  const groups = useMyGroups();
  const allToggles = useToggles();

  return (
    <Screen margin="settings">
      <NotificationBanner />
      <RowCard>
        <ListRow
          chevron
          icon={BellRing}
          onPress={() => navigation.navigate("AlertReach")}
          subtitle={t("Nothing on this page silences them. See how they reach you.")}
          title={t("Emergency alerts are always on")}
        />
      </RowCard>
      <NewsByMail />
      <Loaded query={groups}>
        {({ items }) => {
          const open = items.filter(({ archived }) => !archived);
          return open.length === 0 ? (
            <EmptyState
              action={{
                label: t("Join with code"),
                icon: KeyRound,
                onPress: () => navigation.navigate("Join"),
              }}
              hint={t("Once you are in a group, you can choose here what it notifies you about.")}
              title={t("No groups yet")}
            />
          ) : (
            <Loaded query={allToggles}>
              {(known) =>
                open.map(({ id, name }) => {
                  const toggles = known.items.find(({ groupId }) => groupId === id);
                  return (
                    toggles && (
                      <RowCard key={id} label={name}>
                        <Toggle name="notifyReports" title={t("Reports")} toggles={toggles} />
                        <Toggle name="notifyAlarms" title={t("Burglar alarms")} toggles={toggles} />
                        <Toggle name="notifyChat" title={t("Chat")} toggles={toggles} />
                      </RowCard>
                    )
                  );
                })
              }
            </Loaded>
          );
        }}
      </Loaded>
    </Screen>
  );
}
