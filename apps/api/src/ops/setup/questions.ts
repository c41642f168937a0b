import { statSync } from "node:fs";
import { DEFAULT_RADIUS_KM, parseCentre, parseRadius } from "@watch/street-tiles/parse-cut";
import { attempt } from "es-toolkit";
import { emailAddress } from "@watch/shared/contracts/fields";
import { z } from "zod";

type AnswerName =
  | "hostName"
  | "operatorEmail"
  | "mailAddress"
  | "mailServer"
  | "mailPort"
  | "mailPassword"
  | "mailUser"
  | "mailPerHour"
  | "map"
  | "centre"
  | "radius";

/** An answer that was left out is empty. */
export type Answers = Record<AnswerName, string>;

export interface Question {
  /** Its flag is this name in kebab case. */
  name: AnswerName;
  message: string;
  rule: z.ZodType<string, string>;
  suggest?: (earlier: Answers) => string;
  /** It is asked only if this earlier answer is not empty. */
  needs?: AnswerName;
  secret?: boolean;
}

const typed = z.string().trim();
const address = typed.pipe(emailAddress);

const HOST_NAME_ADVICE = "Give a host name alone, like watch.example.org.";
const hostName = typed
  .transform((text) => `https://${text.replace(/^https?:\/\//i, "")}`)
  .pipe(z.url({ hostname: z.regexes.hostname, error: HOST_NAME_ADVICE }))
  .transform((text) => new URL(text))
  .refine((url) => url.href === `${url.origin}/`, HOST_NAME_ADVICE)
  .transform((url) => url.host);

function acceptedBy(parse: (text: string) => unknown): z.ZodString {
  return typed.superRefine((text, context) => {
    const [error] = attempt<unknown, Error>(() => parse(text));
    if (error) context.addIssue(error.message);
  });
}

export const serverQuestions: Question[] = [
  {
    name: "hostName",
    message: "The host name that neighbours will open, like watch.example.org",
    rule: hostName,
  },
  {
    name: "operatorEmail",
    message: "Your own e-mail address, for when the server needs attention (the app shows it to anyone)",
    rule: address,
  },
];

export const mailQuestions: Question[] = [
  {
    name: "mailAddress",
    message: "The mailbox that the server sends from, like watch@example.org",
    rule: address,
  },
  {
    name: "mailServer",
    message: "That mailbox's outgoing (SMTP) server, like smtp.example.org",
    rule: typed.pipe(z.hostname("Give the mail server's name alone, like smtp.example.org.")),
  },
  {
    name: "mailPort",
    message: "The mail server's port, usually 587 or 465",
    rule: typed.refine(
      (text) => /^[1-9]\d*$/.test(text) && Number(text) <= 65_535,
      "Give a number, like 587.",
    ),
    suggest: () => "587",
  },
  { name: "mailPassword", message: "The mailbox's password, if it has one", rule: z.string(), secret: true },
  {
    name: "mailUser",
    message: "The mailbox's user name",
    rule: typed.min(1, "Give the user name. It is often the mailbox's address."),
    suggest: ({ mailAddress }) => mailAddress,
    needs: "mailPassword",
  },
  {
    name: "mailPerHour",
    message: "How many mails an hour its provider allows (empty for no limit)",
    rule: typed
      .overwrite((text) => text.replace(/[\s.,](?=\d{3}\b)/g, ""))
      .regex(/^([1-9]\d*)?$/, "Give a whole number above 0, or nothing."),
  },
];

export const mapQuestions: Question[] = [
  {
    name: "map",
    message: "For a street map: your region's .osm.pbf file (empty to do this later)",
    rule: typed.refine(
      (path) => !path || statSync(path, { throwIfNoEntry: false })?.isFile(),
      "There is no such file. Download it to this server first.",
    ),
  },
  {
    name: "centre",
    message: "The middle of your neighbourhood, like 59.3293,18.0686, or its link on openstreetmap.org",
    rule: acceptedBy(parseCentre),
    needs: "map",
  },
  {
    name: "radius",
    message: "How many kilometres the map reaches from there",
    rule: acceptedBy(parseRadius),
    suggest: () => String(DEFAULT_RADIUS_KM),
    needs: "map",
  },
];
