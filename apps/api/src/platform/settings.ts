import { isIPv6 } from "node:net";
import { resolve } from "node:path";
import { emailAddress } from "@watch/shared/contracts/fields";
import { z } from "zod";
import { OperatorError } from "./operator-error";
import type { DatabaseLocation } from "./db/database";

/** The operator's text gateway. */
export interface SmsSettings {
  /** Holds `{to}` and `{text}`. */
  url: string;
  /** The number that texts come from, in E.164. */
  from: string | undefined;
  perMinute: number;
}

export interface Settings {
  port: number;
  host: string;
  /** Without one, links use the listening address. */
  publicUrl: string | undefined;
  dataDir: string;
  database: DatabaseLocation;
  smtp: { url: string; from: string } | undefined;
  /** The mail provider's allowance, if it has one. */
  mailPerHour: number | undefined;
  operatorName: string | undefined;
  /** Who is mailed when the server needs attention. Anyone can read it, as who runs the server. */
  operatorEmail: string | undefined;
  sms: SmsSettings | undefined;
  trustProxy: boolean;
  demo: boolean;
}

const positiveNumber = z
  .string()
  .regex(/^[1-9]\d*$/, "must be a whole number above 0, or be left out")
  .transform(Number);

const environment = z
  .object({
    PORT: z
      .string()
      .regex(/^\d+$/, "must be a number from 0 to 65535")
      .transform(Number)
      .pipe(z.number().max(65_535, "must be a number from 0 to 65535"))
      .default(3000),
    HOST: z.union([z.hostname(), z.ipv6()], "must be a host name or an IP address").default("127.0.0.1"),
    PUBLIC_URL: z
      .url({ protocol: /^https?$/, error: "must be an address like https://watch.example.org", abort: true })
      .refine(
        (url) => new URL(url).pathname === "/",
        "must have no path: the server needs a host name of its own",
      )
      .transform((url) => new URL(url).origin)
      .optional(),
    DATA_DIR: z.string().default("./data"),
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, "must start with postgres://")
      .optional(),
    SMTP_URL: z.url({ protocol: /^smtps?$/, error: "must be like smtp://127.0.0.1:2525" }).optional(),
    MAIL_FROM: z
      .string()
      .regex(/^[^\r\n]+@[^\r\n]+$/, "must hold an e-mail address")
      .optional(),
    MAIL_PER_HOUR: positiveNumber.optional(),
    OPERATOR_NAME: z.string().optional(),
    OPERATOR_EMAIL: emailAddress.optional(),
    SMS_URL: z
      .url({ protocol: /^https?$/, error: "must be an address that starts with http:// or https://" })
      .refine((url) => url.includes("{to}") && url.includes("{text}"), "must hold both {to} and {text}")
      .optional(),
    SMS_FROM: z
      .string()
      .overwrite((number) => number.replace(/[\s()-]/g, "").replace(/^00/, "+"))
      .regex(/^\+[1-9]\d{6,14}$/, "must be a number with its country code, like +46701740605")
      .optional(),
    // One modem takes about 10 seconds over a text.
    SMS_PER_MINUTE: positiveNumber.default(6),
    TRUST_PROXY: z.stringbool({ error: "must be on or off" }).default(false),
  })
  .refine((values) => values.SMTP_URL !== undefined || !values.PUBLIC_URL?.startsWith("https:"), {
    path: ["SMTP_URL"],
    error: "is required when PUBLIC_URL is https, or nobody could get a sign-in code",
  });

export function readSettings(variables: Record<string, string | undefined>): Settings {
  const filledIn = Object.entries(variables)
    .map(([name, value]) => [name, value?.trim()])
    .filter(([, value]) => value);
  const parsed = environment.safeParse(Object.fromEntries(filledIn));
  if (!parsed.success) {
    throw new OperatorError(
      parsed.error.issues.map(({ path, message }) => `${path.join()} ${message}.`).join("\n"),
    );
  }
  const values = parsed.data;
  const dataDir = resolve(values.DATA_DIR);
  const ownHost = values.PUBLIC_URL ? new URL(values.PUBLIC_URL).hostname : "localhost";
  return {
    port: values.PORT,
    host: values.HOST,
    publicUrl: values.PUBLIC_URL,
    dataDir,
    database: values.DATABASE_URL
      ? { kind: "postgres", url: values.DATABASE_URL }
      : { kind: "embedded", dataDir },
    smtp: values.SMTP_URL
      ? { url: values.SMTP_URL, from: values.MAIL_FROM ?? `Neighbourhood Watch <watch@${ownHost}>` }
      : undefined,
    mailPerHour: values.MAIL_PER_HOUR,
    operatorName: values.OPERATOR_NAME,
    operatorEmail: values.OPERATOR_EMAIL,
    sms: values.SMS_URL
      ? { url: values.SMS_URL, from: values.SMS_FROM, perMinute: values.SMS_PER_MINUTE }
      : undefined,
    trustProxy: values.TRUST_PROXY,
    demo: false,
  };
}

export function listeningUrl({ host, port }: Pick<Settings, "host" | "port">): string {
  return `http://${isIPv6(host) ? `[${host}]` : host}:${port}`;
}

/** No variable can turn the demo on, and the demo reads none of those that lead to real data. */
export function demoSettings(scratchDir: string, port: number): Settings {
  return { ...readSettings({}), port, dataDir: scratchDir, database: { kind: "memory" }, demo: true };
}
