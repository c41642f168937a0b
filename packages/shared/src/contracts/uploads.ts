import { z } from "zod";
import { sizes } from "../limits";
import { endpoint } from "./endpoint";

export const uploadApi = {
  send: endpoint({
    method: "POST",
    path: "/uploads",
    summary: "Upload a photo as the multipart field `file`, to attach to a report or a profile within a day",
    status: 201,
    upload: { mediaType: "multipart/form-data", maxBytes: sizes.photoBytes },
    response: z.object({ url: z.string() }),
    errors: [429],
  }),
  sendDocument: endpoint({
    method: "POST",
    path: "/uploads/documents",
    summary: "Upload a PDF, to attach to an announcement within a day",
    status: 201,
    upload: { mediaType: "application/pdf", maxBytes: sizes.documentBytes },
    response: z.object({ url: z.string() }),
    errors: [429],
  }),
  read: endpoint({
    method: "GET",
    path: "/uploads/:id",
    summary: "Download a photo, or a PDF as `application/pdf`",
    download: "image/jpeg",
    errors: [403],
  }),
};

const notAnUpload = /* For programmers, and not translated. */ "Use the url that uploading the photo gave.";

export const photoUrl = z
  .string(notAnUpload)
  .regex(/^\/uploads\/[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/, notAnUpload);
