import { z } from "zod";
import { sizes } from "../limits";
import { endpoint } from "./endpoint";
import { sixDigits } from "./fields";
import { withFallback } from "./tolerance";
import { t } from "../i18n/translate";

/** Only its owner ever reads this. Numbers are in E.164. */
const phoneStatus = z.object({
  /** `not_established`: texts cost the operator money, so they are for members of an established group. */
  texts: withFallback(z.enum(["available", "no_gateway", "not_established"]), "no_gateway"),
  number: z.string().nullable(),
  /** Has been sent a code that is still good. */
  awaitedNumber: z.string().nullable(),
  /** The number that texts come from. */
  from: z.string().nullable(),
});
export type PhoneStatus = z.output<typeof phoneStatus>;

export const phoneApi = {
  read: endpoint({
    method: "GET",
    path: "/me/phone",
    summary: "Read your mobile number",
    response: phoneStatus,
  }),
  set: endpoint({
    method: "PUT",
    path: "/me/phone",
    summary: "Text six digits to a mobile number, to get alerts there",
    body: z.object({
      number: z
        .string({ error: () => t("Enter your mobile number.") })
        .trim()
        .min(1, { error: () => t("Enter your mobile number.") })
        .max(sizes.phoneNumber),
    }),
    response: phoneStatus,
    errors: [403, 409, 429],
  }),
  verify: endpoint({
    method: "POST",
    path: "/me/phone/verify",
    summary: "Confirm the number with the six digits",
    body: z.object({ code: sixDigits }),
    response: phoneStatus,
    errors: [400],
  }),
  remove: endpoint({ method: "DELETE", path: "/me/phone", summary: "Erase your mobile number" }),
};
