import type { ReportId, UploadId } from "@watch/shared/contracts/ids";
import { type NewReport, reportApi } from "@watch/shared/contracts/reports";
import { differenceInHours } from "date-fns/differenceInHours";
import { isFinalError } from "#platform/http/errors";
import { dropKeptPhotos, keepPhotos, uploadKeptPhoto } from "#features/uploads/kept-photos";
import type { LocalPhoto } from "#platform/session/photo-store";
import { showReport } from "./queries";
import { type Account, perAccount } from "#platform/session/account";
import { discardWrite, queuedWrites, queueWrite, resendWrite } from "#platform/write-queue/queue";
import type { QueuedWrite, WriteKind } from "#platform/write-queue/write-kind";
import { feedApi } from "@watch/shared/contracts/feed";
import { groupApi } from "@watch/shared/contracts/groups";
import { mapApi } from "@watch/shared/contracts/map";
import { pathOf, pathsUnder } from "@watch/shared/contracts/paths";
import { invalidate } from "#platform/query/queries";
import { eraseOnce } from "#platform/write-queue/erase-once";

export type ReportWords = Omit<NewReport, "id" | "photoUrls">;
export type ReportDraft = ReportWords & { id: ReportId; photoIds: UploadId[] };
export type UnsentReport = QueuedWrite<ReportDraft>;

/** Well inside the day for which the server keeps an upload that is not yet attached. */
const HOURS_TO_REUSE_UPLOAD = 12;

/** On a bad signal each try carries on from the last photo that got through. */
const uploadsSoFar = perAccount(() => new Map<string, { url: string; at: Date }>());

async function uploadOnce(account: Account, photoId: UploadId): Promise<string> {
  const earlier = uploadsSoFar(account).get(photoId);
  if (earlier && differenceInHours(account.serverNow(), earlier.at) < HOURS_TO_REUSE_UPLOAD)
    return earlier.url;
  const url = await uploadKeptPhoto(account, photoId);
  uploadsSoFar(account).set(photoId, { url, at: account.serverNow() });
  return url;
}

export const reportWrite: WriteKind<ReportDraft> = {
  // A key in the stored queue, not translated.
  name: "post a report",
  subjectOf: ({ id }) => id,
  async send(account, { photoIds, ...fields }) {
    const photoUrls: string[] = [];
    for (const photoId of photoIds) photoUrls.push(await uploadOnce(account, photoId));
    // Uploading takes long enough for its author to discard it meanwhile.
    if (!queuedWrites(account, reportWrite).some(({ payload }) => payload.id === fields.id)) return;
    try {
      showReport(account, await account.api(reportApi.create, { body: { ...fields, photoUrls } }));
    } catch (error) {
      if (isFinalError(error)) uploadsSoFar(account).clear();
      throw error;
    }
  },
  release: (account, { photoIds }) => dropKeptPhotos(account, photoIds),
};

export const withdrawalWrite: WriteKind<{ id: ReportId }> = {
  // A key in the stored queue, not translated.
  name: "withdraw a report",
  subjectOf: ({ id }) => id,
  async send(account, params) {
    await eraseOnce(account.api(reportApi.delete, { params }));
    void invalidate(account, pathOf(feedApi.home), pathsUnder(groupApi.list), pathOf(mapApi.pins));
  },
};

/** It may be on its way, or have arrived with its response lost. So a deletion follows it. */
export async function discardReport(account: Account, unsent: UnsentReport): Promise<void> {
  if (unsent.error === null) await queueWrite(account, withdrawalWrite, { id: unsent.payload.id });
  await discardWrite(account, reportWrite, unsent);
}

/** Resolves once the report and its photos are stored on the phone. Pass `refused` to correct that one. */
export async function queueReport(
  account: Account,
  words: ReportWords,
  photos: LocalPhoto[],
  refused?: UnsentReport,
): Promise<void> {
  const keptIds = refused?.payload.photoIds ?? [];
  const photoIds = photos.map(({ id }) => id);
  await keepPhotos(account, photos);
  const draft = { ...words, id: refused?.payload.id ?? account.newId("report"), photoIds };
  await (refused ? resendWrite(account, refused, draft) : queueWrite(account, reportWrite, draft));
  // The report is stored by now. A photo that cannot be removed is erased on signing out.
  await dropKeptPhotos(
    account,
    keptIds.filter((id) => !photoIds.includes(id)),
  ).catch(() => {});
}
