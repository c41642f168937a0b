import { useNavigation } from "@react-navigation/native";
import { useChangeGroup } from "@watch/client-core/features/groups/queries";
import type { GroupSummary } from "@watch/shared/contracts/group-admin";
import Circle from "lucide-react-native/icons/circle";
import type { ReactNode } from "react";
import { Link } from "@/ui/Button";
import { RowCard } from "@/ui/Card";
import { Icon } from "@/ui/Icon";
import { ListRow } from "@/ui/ListRow";
import { Row, Stack } from "@/ui/Stack";
import { Text } from "@/ui/Text";
import { toastError } from "@/ui/toast";
import { t } from "@watch/shared/i18n/translate";
import type { GroupPartProps } from "../sheets";

export function FirstSteps({
  group,
  openSheet,
  progress,
}: GroupPartProps & { progress: GroupSummary["firstSteps"] }): ReactNode {
  const navigation = useNavigation();
  const change = useChangeGroup();
  const groupId = group.id;
  const steps = [
    {
      title: t("Invite your neighbours"),
      why: t("With a poster, a link or your resident list."),
      done: progress.invite,
      onPress: () => navigation.navigate("Invite", { groupId }),
    },
    {
      title: t("Name a second coordinator"),
      why: t("For when you are away."),
      done: progress.secondCoordinator,
      onPress: () => openSheet("promote"),
    },
    {
      title: t("Pin a welcome"),
      why: t("The first thing that a new member reads."),
      done: progress.welcome,
      onPress: () => navigation.navigate("AnnouncementForm", { groupId }),
    },
    {
      title: t("Hold a drill"),
      why: t("See whom an alert would reach."),
      done: progress.drill,
      onPress: () => navigation.navigate("Drills", { groupId }),
    },
  ];
  const doneCount = steps.filter(({ done }) => done).length;
  if (progress.hidden || doneCount === steps.length) return null;

  const hide = (): void =>
    change.mutate({ params: { id: groupId }, body: { firstStepsHidden: true } }, { onError: toastError });

  return (
    <Stack gap="xs">
      <Row>
        <Stack gap="none" grow>
          <Text variant="subheading">{t("First steps")}</Text>
          <Text tone="muted" variant="secondary">
            {t("{done} of {total} done", { done: doneCount, total: steps.length })}
          </Text>
        </Stack>
        <Link label={t("Hide")} onPress={hide} tone="muted" />
      </Row>
      <RowCard>
        {steps
          .filter(({ done }) => !done)
          .map(({ title, why, onPress }) => (
            <ListRow
              chevron
              key={title}
              leading={<Icon glyph={Circle} size={22} tone="blue" />}
              onPress={onPress}
              subtitle={why}
              title={title}
            />
          ))}
      </RowCard>
    </Stack>
  );
}
