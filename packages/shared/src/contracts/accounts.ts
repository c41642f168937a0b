import { z } from "zod";
import { sizes } from "../limits";
import { endpoint } from "./endpoint";
import { emailAddress, instant, language, latitude, line, longitude, sixDigits } from "./fields";
import { ids } from "./ids";
import { mailFacts } from "./server";
import { withFallback } from "./tolerance";
import { photoUrl } from "./uploads";
import { t } from "../i18n/translate";

export const homeAddress = z.object({
  street: line(1, sizes.street),
  stair: line(0, sizes.homeDetail).default(""),
  floor: line(0, sizes.homeDetail).default(""),
  flat: line(0, sizes.homeDetail).default(""),
  /** Where the home is. It only tells whether an alert comes from there, and reaches nobody else. */
  lat: latitude.nullish(),
  lng: longitude.nullish(),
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
  /** The app has asked where help should come, which it does only once. */
  homeAsked: z.boolean().default(false),
  /** They have said where help should come, or chosen not to, knowing that texts and mail name it. */
  homeConfirmed: z.boolean().default(false),
  /** Of all that is sent to them. Null, which counts as English, until their app or they choose one. */
  language: withFallback(language, "en").nullable().default(null),
  createdAt: instant,
});
export type Me = z.output<typeof me>;

export const profileChange = z
  .object({
    displayName: line(1, sizes.displayName),
    areaLabel: line(0, sizes.areaLabel).nullable(),
    photoUrl: photoUrl.nullable(),
    home: homeAddress
      .refine(({ lat, lng }) => (typeof lat === "number") === (typeof lng === "number"), {
        path: ["lng"],
        error: () => t("Give both lat and lng, or neither."),
      })
      .nullable(),
    language,
    homeAsked: z.literal(true),
    /** Lets texts and mail name the address. Another address that is saved without this is unconfirmed. */
    homeConfirmed: z.boolean(),
  })
  .partial();
export type ProfileChange = z.output<typeof profileChange>;

const namedGroups = z.array(z.object({ id: ids.group, name: z.string() }));
const erasurePreview = z.object({ groupsDeleted: namedGroups, groupsToHandOver: namedGroups });
export type ErasurePreview = z.output<typeof erasurePreview>;

export const accountApi = {
  read: endpoint({ method: "GET", path: "/me", summary: "Read your account", response: me }),
  change: endpoint({
    method: "PATCH",
    path: "/me",
    summary: "Change your profile",
    body: profileChange,
    response: me,
    errors: [429],
  }),
  setEmail: endpoint({
    method: "PUT",
    path: "/me/email",
    summary: "Mail six digits to a new address",
    body: z.object({ email: emailAddress }),
    response: mailFacts,
    errors: [429],
  }),
  verifyEmail: endpoint({
    method: "POST",
    path: "/me/email/verify",
    summary: "Move your account to that address, with the six digits",
    body: z.object({ code: sixDigits }),
    response: me,
    errors: [409],
  }),
  export: endpoint({
    method: "GET",
    path: "/me/export",
    summary: "Download what is stored about you",
    download: "application/json",
    errors: [429],
  }),
  previewErasure: endpoint({
    method: "GET",
    path: "/me/deletion",
    summary: "What deleting your account would mean for your groups",
    response: erasurePreview,
  }),
  erase: endpoint({
    method: "DELETE",
    path: "/me",
    summary: "Delete your account, and with eraseMessages your messages, comments and replies",
    query: z.object({ eraseMessages: z.stringbool().default(false) }),
    errors: [409],
  }),
};
