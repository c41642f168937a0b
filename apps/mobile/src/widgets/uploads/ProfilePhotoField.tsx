import { uploadPhoto } from "@watch/client-core/features/uploads/kept-photos";
import type { LocalPhoto } from "@watch/client-core/platform/session/photo-store";
import type { Account } from "@watch/client-core/platform/session/account";
import { t } from "@watch/shared/i18n/translate";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { radius } from "@/theme/scales";
import { Avatar } from "@/ui/Avatar";
import { Button, Link } from "@/ui/Button";
import { Field } from "@/ui/Field";
import { Row } from "@/ui/Stack";
import { FillingImage } from "./ServerPhoto";
import { usePhotoPicking } from "./use-photo-picking";

/** The url of the saved photo, one that was just picked, or none. */
export type ProfilePhoto = string | LocalPhoto | null;

const SHOWN_SIZE = 64;
/** It is only ever drawn small, and a list of members loads dozens. */
const LONG_EDGE = 400;

/** Uploads the photo if it is new, and gives the `photoUrl` to save. */
export async function profilePhotoUrl(account: Account, photo: ProfilePhoto): Promise<string | null> {
  return photo === null || typeof photo === "string" ? photo : uploadPhoto(account, photo);
}

type ProfilePhotoFieldProps = {
  name: string;
  value: ProfilePhoto;
  onChange: (photo: ProfilePhoto) => void;
  error?: string;
};

export function ProfilePhotoField({ name, value, onChange, error }: ProfilePhotoFieldProps): ReactNode {
  const { pick, busyWith, problem } = usePhotoPicking(1, LONG_EDGE, ([photo = null]) => onChange(photo));
  const [savedUrl, picked] = typeof value === "string" ? [value, null] : [null, value];

  return (
    <Field
      error={problem ?? error}
      hint={t("Only the people in your groups can see it.")}
      label={t("Photo (optional)")}
    >
      <Row gap="lg" wrap>
        <View style={styles.round}>
          <Avatar name={name} photoUrl={savedUrl} shape="round" size={SHOWN_SIZE} />
          <FillingImage label={t("Your new photo")} uri={picked?.uri} />
        </View>
        <Button
          busy={busyWith !== undefined}
          kind="outline"
          label={value ? t("Change photo") : t("Add a photo")}
          onPress={() => pick("library")}
          size="small"
        />
        {value !== null && <Link label={t("Remove photo")} onPress={() => onChange(null)} tone="danger" />}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({ round: { borderRadius: radius.round, overflow: "hidden" } });
