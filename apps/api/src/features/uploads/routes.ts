import { uploadApi } from "@watch/shared/contracts/uploads";
import type { Context } from "hono";
import { invalid } from "#platform/errors";
import { type Route, route } from "#platform/http/route";
import { readPhoto, storePhoto } from "./uploads";
import { mediaTypes } from "./photo-files";

async function sentFile(http: Context): Promise<Blob> {
  const form = await http.req.formData().catch(() => null);
  const file = form?.get("file");
  // Only a programmer meets this, so it is not translated.
  if (!(file instanceof Blob)) throw invalid({ file: "Send the photo as the multipart field named file." });
  return file;
}

export const uploadRoutes: Route[] = [
  route(uploadApi.send, async ({ runtime, userId, http }) =>
    storePhoto(runtime, userId, await sentFile(http)),
  ),
  route(uploadApi.sendDocument, async ({ runtime, userId, http }) =>
    storePhoto(runtime, userId, await http.req.blob(), "pdf"),
  ),
  route(uploadApi.read, async ({ runtime, userId, params, http }) => {
    const { bytes, format } = await readPhoto(runtime, userId, params.id);
    return http.body(bytes, 200, {
      "content-type": mediaTypes[format],
      ...(format === "pdf" && { "content-disposition": "attachment" }),
      // A browser's cache would outlast signing out, and being removed from the group.
      "cache-control": "no-store",
    });
  }),
];
