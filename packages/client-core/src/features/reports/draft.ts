import type { GroupId, UploadId } from "@watch/shared/contracts/ids";
import type { MapPoint } from "@watch/shared/contracts/map-page";
import type { ReportCategory } from "@watch/shared/contracts/reports";
import { dropKeptPhotos, keepPhotos, openKeptPhotos } from "#features/uploads/kept-photos";
import { type Account, perAccount } from "#platform/session/account";
import type { LocalPhoto } from "#platform/session/photo-store";
import type { UnsentReport } from "./writes";

const KEY = "report draft";

/** What has been filled in on the report form. */
export interface FilledIn {
  category?: ReportCategory;
  description?: string;
  occurredAt?: string;
  place?: MapPoint;
  placeWords?: string | null;
  groupIds?: GroupId[];
  photos: LocalPhoto[];
}

type Stored = Omit<FilledIn, "photos"> & { photoIds?: UploadId[] };

/** Saves wait for one another, since each drops the photos that it does not list. */
const saves = perAccount(() => ({ last: Promise.resolve() }));

async function readStored({ storage }: Account): Promise<Stored | null> {
  return JSON.parse((await storage.getItem(KEY)) ?? "null") as Stored | null;
}

async function withPhotos(account: Account, { photoIds = [], ...words }: Stored): Promise<FilledIn> {
  return { ...words, photos: await openKeptPhotos(account, photoIds) };
}

export async function openDraft(account: Account): Promise<FilledIn | null> {
  await saves(account).last;
  const stored = await readStored(account);
  return stored && withPhotos(account, stored);
}

export function openRefused(account: Account, { payload }: UnsentReport): Promise<FilledIn> {
  const { lat, lng, place, ...rest } = payload;
  return withPhotos(account, { ...rest, place: { lat, lng }, placeWords: place });
}

async function store(account: Account, draft: FilledIn | null): Promise<void> {
  const { photos = [], ...words } = draft ?? {};
  const photoIds = photos.map(({ id }) => id);
  const earlierIds = (await readStored(account))?.photoIds ?? [];
  await keepPhotos(account, photos);
  await account.storage.setItem(KEY, JSON.stringify(draft && { ...words, photoIds }));
  await dropKeptPhotos(
    account,
    earlierIds.filter((id) => !photoIds.includes(id)),
  );
}

function inTurn(account: Account, save: () => Promise<void>): Promise<void> {
  const done = saves(account).last.then(save);
  saves(account).last = done.catch(() => {});
  return done;
}

/** Null discards it, with its photos. */
export function saveDraft(account: Account, draft: FilledIn | null): Promise<void> {
  return inTurn(account, () => store(account, draft));
}

/** For once it is queued, when its photos belong to the queue. */
export function forgetDraft(account: Account): Promise<void> {
  return inTurn(account, () => account.storage.removeItem(KEY));
}
