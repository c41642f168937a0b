import { z } from "zod";
import { sizes } from "../limits";
import { endpoint } from "./endpoint";
import { instant, line } from "./fields";
import { ids } from "./ids";
import { photoUrl } from "./uploads";

export const homeAddress = z.object({
  street: line(1, sizes.street),
  stair: line(0, sizes.homeDetail).default(""),
  floor: line(0, sizes.homeDetail).default(""),
  flat: line(0, sizes.homeDetail).default(""),
});
export type HomeAddress = z.output<typeof homeAddress>;

/** The caller's own account: the only shape that pairs a person with their e-mail address. */
export const me = z.object({
  id: ids.user,
  /** Null for someone who came in with a paper invitation, until they add one. */
  email: z.string().nullable(),
  /** Null until the profile is set up. */
  displayName: z.string().nullable(),
  areaLabel: z.string().nullable(),
  photoUrl: z.string().nullable(),
  home: homeAddress.nullable(),
  createdAt: instant,
});
export type Me = z.output<typeof me>;

export const profileChange = z
  .object({
    displayName: line(1, sizes.displayName),
    areaLabel: line(0, sizes.areaLabel).nullable(),
    photoUrl: photoUrl.nullable(),
    home: homeAddress.nullable(),
  })
  .partial();
export type ProfileChange = z.output<typeof profileChange>;

export const accountApi = {
  read: endpoint({ method: "GET", path: "/me", summary: "Read your account", response: me }),
  change: endpoint({
    method: "PATCH",
    path: "/me",
    summary: "Change your profile",
    body: profileChange,
    response: me,
  }),
  erase: endpoint({ method: "DELETE", path: "/me", summary: "Delete your account", errors: [409] }),
};
