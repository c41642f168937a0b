import type { Report } from "@watch/shared/contracts/reports";
import sharp from "sharp";
import { type HttpClient, ok, type Reply } from "./http";

/** A JPEG as a phone's camera saves it: with the place where it was taken, and perhaps lying on its side. */
export function cameraPhoto(
  width: number = 800,
  height: number = 600,
  orientation: number = 1,
): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 3, background: "#5b7f95" } })
    .withMetadata({ orientation })
    .withExifMerge({
      IFD3: {
        GPSLatitudeRef: "N",
        GPSLatitude: "59/1 19/1 45/1",
        GPSLongitudeRef: "E",
        GPSLongitude: "18/1 4/1 7/1",
      },
    })
    .jpeg()
    .toBuffer();
}

export function upload(person: HttpClient, bytes: Uint8Array): Promise<Reply> {
  const form = new FormData();
  form.append("file", new Blob([new Uint8Array(bytes)], { type: "image/jpeg" }), "photo.jpg");
  return person.post("/uploads", form);
}

export async function uploadedPhoto(person: HttpClient): Promise<string> {
  return (await ok(upload(person, await cameraPhoto()))).url;
}

export function reportFields(groups: { id: string }[], fields: object = {}): object {
  return {
    groupIds: groups.map(({ id }) => id),
    category: "burglary",
    description: "The shed behind number 12 was broken into.",
    occurredAt: new Date().toISOString(),
    lat: 59.3293,
    lng: 18.0686,
    ...fields,
  };
}

export function reportBy(person: HttpClient, groups: { id: string }[], fields?: object): Promise<Report> {
  return ok(person.post("/reports", reportFields(groups, fields)));
}
