import type { NamedPerson } from "@watch/shared/contracts/sharing";
import { t } from "@watch/shared/i18n/translate";
import { type ReactNode, useState } from "react";
import { Button } from "@/ui/Button";
import { Screen } from "@/ui/Screen";
import { Text } from "@/ui/Text";
import { PeoplePicker } from "@/widgets/PeoplePicker";
import type { ScreenProps } from "@/navigation/routes";

export function NewChatScreen({ navigation }: ScreenProps<"NewChat">): ReactNode {
  const [people, setPeople] = useState<NamedPerson[]>([]);
  return (
    <Screen
      footer={
        <Button
          disabled={people.length === 0}
          label={
            people.length > 1
              ? t("{count, plural, one {Start chat with # person} other {Start chat with # people}}", {
                  count: people.length,
                })
              : t("Start chat")
          }
          onPress={() => navigation.replace("Conversation", { userIds: people.map(({ userId }) => userId) })}
        />
      }
    >
      <Text tone="muted" variant="message">
        {t("Choose one or more people from your groups. They see your name, never your contact details.")}
      </Text>
      <PeoplePicker onChange={setPeople} value={people} />
    </Screen>
  );
}
