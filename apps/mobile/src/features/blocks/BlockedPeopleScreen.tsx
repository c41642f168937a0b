import { useBlockedPeople } from "@watch/client-core/features/blocks/queries";
import type { NamedPerson } from "@watch/shared/contracts/sharing";
import { t } from "@watch/shared/i18n/translate";
import Ban from "lucide-react-native/icons/ban";
import { type ReactNode, useState } from "react";
import { Button } from "@/ui/Button";
import { RowCard } from "@/ui/Card";
import { Screen } from "@/ui/Screen";
import { Sheet } from "@/ui/Sheet";
import { EmptyState, Loaded } from "@/ui/States";
import { BlockSheet } from "@/widgets/blocks/BlockSheet";
import { MemberRow } from "@/widgets/groups/MemberRow";
import { PeoplePicker } from "@/widgets/PeoplePicker";

export function BlockedPeopleScreen(): ReactNode {
  const [sheet, setSheet] = useState<NamedPerson | "picker">();
  const close = (): void => setSheet(undefined);
  const blockSomeone = { label: t("Block someone"), icon: Ban, onPress: () => setSheet("picker") };

  return (
    <Screen>
      <Loaded query={useBlockedPeople()}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              action={blockSomeone}
              hint={t("Someone you block gets none of your alerts or posts. They are not told.")}
              icon={Ban}
              title={t("Nobody is blocked")}
            />
          ) : (
            <>
              <RowCard>
                {items.map((person) => (
                  <MemberRow
                    chevron
                    key={person.userId}
                    member={person}
                    onPress={() => setSheet(person)}
                    subtitle={
                      person.receiveAlerts
                        ? t("You still get their alerts")
                        : t("You do not get their alerts")
                    }
                  />
                ))}
              </RowCard>
              <Button kind="grey" {...blockSomeone} />
            </>
          )
        }
      </Loaded>
      {sheet === "picker" ? (
        <Sheet onClose={close} title={t("Who do you want to block?")}>
          <PeoplePicker onChange={([person]) => setSheet(person)} value={[]} />
        </Sheet>
      ) : (
        sheet && <BlockSheet onClose={close} person={sheet} />
      )}
    </Screen>
  );
}
