import { useNonReaders, useReadership, useRemind } from "@watch/client-core/features/announcements/queries";
import type { AnnouncementId } from "@watch/shared/contracts/ids";
import { formatDate } from "@watch/shared/i18n/formats";
import { t } from "@watch/shared/i18n/translate";
import BellRing from "lucide-react-native/icons/bell-ring";
import type { ReactNode } from "react";
import { Avatar } from "@/ui/Avatar";
import { Button, Link } from "@/ui/Button";
import { RowCard } from "@/ui/Card";
import { ListRow } from "@/ui/ListRow";
import { Stack } from "@/ui/Stack";
import { Loaded } from "@/ui/States";
import { Text } from "@/ui/Text";
import { toast, toastError } from "@/ui/toast";
import { NamesakeMarkOf } from "@/widgets/groups/NameMarks";

export function Readers({
  noticeId,
  mayRemind,
}: {
  noticeId: AnnouncementId;
  mayRemind: boolean;
}): ReactNode {
  const reminder = useRemind();
  const nonReaders = useNonReaders(noticeId);
  const people = nonReaders.data?.pages.flatMap(({ items }) => items) ?? [];

  const remind = (): void =>
    void reminder.mutateAsync({ params: { id: noticeId } }).then(
      ({ reminded }) =>
        toast(
          t("{count, plural, one {# member will get a reminder} other {# members will get a reminder}}", {
            count: reminded,
          }),
        ),
      toastError,
    );

  return (
    <Loaded query={useReadership(noticeId)}>
      {({ read, audience, remindedAt }) => (
        <Stack>
          <Stack gap="none">
            <Text variant="subheading">{t("Read by {read} of {audience}", { read, audience })}</Text>
            <Text tone="muted" variant="secondary">
              {t("Print it for residents who are not in the app.")}
            </Text>
            {remindedAt !== null && (
              <Text tone="muted" variant="secondary">
                {t("Last reminder: {time}", { time: formatDate(remindedAt, "6 Jan, 14:30") })}
              </Text>
            )}
          </Stack>
          {mayRemind && read < audience && (
            <Button
              busy={reminder.isPending}
              icon={BellRing}
              kind="grey"
              label={t("Remind the others")}
              onPress={remind}
            />
          )}
          {people.length > 0 && (
            <RowCard label={t("Not read yet")}>
              {people.map(({ userId, displayName, addressLabel }) => (
                <ListRow
                  key={userId}
                  leading={<Avatar name={displayName} shape="round" />}
                  subtitle={addressLabel ?? undefined}
                  marks={<NamesakeMarkOf userId={userId} />}
                  title={displayName}
                />
              ))}
            </RowCard>
          )}
          {nonReaders.hasNextPage && (
            <Link centred label={t("Show more")} onPress={() => void nonReaders.fetchNextPage()} />
          )}
        </Stack>
      )}
    </Loaded>
  );
}
