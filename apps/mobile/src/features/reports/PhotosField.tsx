import type { LocalPhoto } from "@watch/client-core/platform/session/photo-store";
import { t } from "@watch/shared/i18n/translate";
import { sizes } from "@watch/shared/limits";
import Camera from "lucide-react-native/icons/camera";
import ImagePlus from "lucide-react-native/icons/image-plus";
import { type ReactNode, useEffect } from "react";
import { View } from "react-native";
import { Button, Link } from "@/ui/Button";
import { Field } from "@/ui/Field";
import { Row, Stack } from "@/ui/Stack";
import { FillingImage } from "@/widgets/uploads/ServerPhoto";
import { usePhotoPicking } from "@/widgets/uploads/use-photo-picking";
import { usePhotoStyles } from "@/widgets/uploads/photo-styles";

type PhotosFieldProps = {
  value: LocalPhoto[];
  onChange: (photos: LocalPhoto[]) => void;
  /** A photo is still being prepared, and posting now would leave it out. */
  onBusy: (busy: boolean) => void;
};

export function PhotosField({ value, onChange, onBusy }: PhotosFieldProps): ReactNode {
  const styles = usePhotoStyles();
  const room = sizes.photosPerReport - value.length;
  const { pick, busyWith, problem } = usePhotoPicking(room, sizes.photoLongEdge, (picked) =>
    onChange([...value, ...picked]),
  );
  useEffect(() => onBusy(busyWith !== undefined), [busyWith, onBusy]);

  return (
    <Field
      error={problem}
      hint={t("Up to {limit}. The location that a camera saves in a photo is removed.", {
        limit: sizes.photosPerReport,
      })}
      label={t("Photos (optional)")}
    >
      <View style={styles.grid}>
        {value.map(({ id, uri }, index) => (
          <Stack gap="none" key={id} style={styles.cell}>
            <View style={styles.frame}>
              <FillingImage label={t("Photo {number}", { number: index + 1 })} uri={uri} />
            </View>
            {!busyWith && (
              <Link
                centred
                label={t("Remove photo {number}", { number: index + 1 })}
                onPress={() => onChange(value.filter((other) => other.id !== id))}
                tone="danger"
              />
            )}
          </Stack>
        ))}
      </View>
      {room > 0 && (
        <Row wrap>
          <Button
            busy={busyWith === "library"}
            grow
            icon={ImagePlus}
            kind="grey"
            label={t("Add photos")}
            onPress={() => pick("library")}
          />
          <Button
            busy={busyWith === "camera"}
            grow
            icon={Camera}
            kind="grey"
            label={t("Camera")}
            onPress={() => pick("camera")}
          />
        </Row>
      )}
    </Field>
  );
}
