import { useChangeProfile } from "@watch/client-core/features/accounts/queries";
import { useMyGroups } from "@watch/client-core/features/groups/queries";
import { type HomeAddress, homeAddress, type Me } from "@watch/shared/contracts/accounts";
import type { Group } from "@watch/shared/contracts/groups";
import type { MapPoint } from "@watch/shared/contracts/map-page";
import { homeFromLabel, homePosition } from "@watch/shared/rules/home";
import { t } from "@watch/shared/i18n/translate";
import { type ReactNode, useRef, useState } from "react";
import { useWatch } from "react-hook-form";
import { z } from "zod";
import { Button, Link } from "@/ui/Button";
import { Callout } from "@/ui/Callout";
import { useConfirm } from "@/ui/confirm";
import { discardQuestion, FormTextField, useLeaveGuard } from "@/ui/Form";
import { Screen } from "@/ui/Screen";
import { Row, Stack } from "@/ui/Stack";
import { LoadingState } from "@/ui/States";
import { Text } from "@/ui/Text";
import { toast, toastError } from "@/ui/toast";
import { useContractForm } from "@/ui/use-form";
import { Call112 } from "@/widgets/Call112";
import { FamilyGroup } from "./FamilyGroup";
import { HomePosition } from "./HomePosition";
import { askForLocationEarly } from "../profile/PositionStep";

const homeChange = z.object({ home: homeAddress });
const details = () =>
  [
    ["home.stair", t("Stair", {}, "stairwell, in an address")],
    ["home.floor", t("Floor", {}, "in an address")],
    ["home.flat", t("Flat")],
  ] as const;

/** From the fullest of their places on a roster, which is where an invitation's address goes too. */
function suggestedHome({ areaLabel }: Me, groups: Group[]): HomeAddress {
  const [label = ""] = groups
    .map(({ addressLabel }) => addressLabel ?? "")
    .sort((a, b) => b.length - a.length);
  const home = homeFromLabel(label);
  return { ...home, street: home.street || (areaLabel ?? "") };
}

type HomeFormProps = { me: Me; onDone: () => void; skippable?: boolean };

export function HomeForm(props: HomeFormProps): ReactNode {
  const { me } = props;
  const groups = useMyGroups();
  if (!me.home && groups.isLoading && !groups.isFetched) return <LoadingState />;
  return <FilledForm {...props} initial={me.home ?? suggestedHome(me, groups.data?.items ?? [])} />;
}

function FilledForm({ me, initial, onDone, skippable }: HomeFormProps & { initial: HomeAddress }): ReactNode {
  const confirm = useConfirm();
  const change = useChangeProfile();
  const isLeaving = useRef(false);
  const [picked, setPicked] = useState<MapPoint>();
  const form = useContractForm({
    schema: homeChange,
    defaults: { home: initial },
    onSubmit: ({ home }): Promise<void> => save({ ...home, lat: position?.lat, lng: position?.lng }),
  });
  useLeaveGuard(form.formState.isDirty, () => isLeaving.current);

  // After a move, the old position would mark every alert from the new home as not at home.
  const hasMoved = useWatch({ control: form.control, name: "home.street" }).trim() !== initial.street;
  const position = picked ?? (hasMoved ? null : homePosition(initial));

  function leave(): void {
    isLeaving.current = true;
    onDone();
  }

  async function save(home: HomeAddress | null): Promise<void> {
    await change.mutateAsync({ body: { home, homeConfirmed: true } });
    toast(home ? t("Your home address is saved.") : t("Your alerts will give no address."));
    if (skippable) void askForLocationEarly();
    leave();
  }

  async function skip(): Promise<void> {
    if (!form.formState.isDirty || (await confirm(discardQuestion()))) leave();
  }

  async function leaveOut(): Promise<void> {
    const confirmed = await confirm({
      title: t("Give no address?"),
      message: t("Your alerts will then carry only your phone's location, which cannot point to a flat."),
      confirmLabel: t("Give no address"),
      destructive: true,
    });
    if (confirmed) await save(null);
  }

  return (
    <Screen
      footer={
        <>
          {form.failure ? <Callout kind="danger" message={form.failure} /> : null}
          <Row>
            {skippable && <Button grow kind="grey" label={t("Not now")} onPress={() => void skip()} />}
            <Button busy={form.busy} grow label={t("Save")} onPress={form.submit} />
          </Row>
        </>
      }
      margin="form"
    >
      <Stack gap="sm">
        <Text variant="title">{t("Where should help come?")}</Text>
        <Text>
          {t(
            "Only the people whom you alert see this address: in the app, and in the texts and e-mails about your alert.",
          )}
        </Text>
      </Stack>
      <FormTextField
        autoCapitalize="words"
        autoComplete="street-address"
        form={form}
        hint={t("With the house number. Never write a door code.")}
        label={t("Street address")}
        name="home.street"
      />
      <Row style={{ alignItems: "flex-start" }} wrap>
        {details().map(([name, label]) => (
          <Stack key={name} style={{ flexGrow: 1, flexBasis: 100 }}>
            <FormTextField form={form} label={label} name={name} placeholder={t("If any")} />
          </Stack>
        ))}
      </Row>
      <HomePosition onChange={setPicked} value={position} />
      {skippable && (
        <Text tone="muted" variant="secondary">
          {t("If your phone asks for your location, allow it. Your alerts can then show where you are.")}
        </Text>
      )}
      <FamilyGroup me={me} />
      <Link
        centred
        label={me.home ? t("Remove my address") : t("I do not want to give an address")}
        onPress={() => void leaveOut().catch(toastError)}
        tone="muted"
      />
      {skippable && <Call112 quiet />}
    </Screen>
  );
}
