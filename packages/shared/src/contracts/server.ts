import { z } from "zod";
import { endpoint } from "./endpoint";
import { withFallback } from "./tolerance";

/** Every response carries the server's clock in this header, because a phone's clock may be wrong. */
export const serverTimeHeader = "server-time";

export const serverFacts = z.object({
  demo: z.boolean(),
  /** `terminal`: there is no mail server, so mail is only printed where the server runs. */
  mail: withFallback(z.enum(["smtp", "terminal"]), "smtp"),
  database: withFallback(z.enum(["memory", "embedded", "postgres"]), "postgres"),
  publicUrl: z.string(),
  operatorName: z.string().optional(),
  operatorEmail: z.string().optional(),
});
export type ServerFacts = z.output<typeof serverFacts>;

/** What someone who waits for a code needs to know. It is the same for every address. */
export const mailFacts = serverFacts
  .pick({ demo: true, mail: true })
  .extend({ mailDelayed: z.boolean().default(false) });
export type MailFacts = z.output<typeof mailFacts>;

/** A server that cannot store an alert responds with 503 instead. */
export const health = z.object({
  status: z.enum(["ok", "degraded"]),
  mail: z.enum(["ok", "failing", "terminal"]),
});
export type Health = z.output<typeof health>;

export const serverApi = {
  about: endpoint({
    method: "GET",
    path: "/about",
    summary: "How this server is set up",
    open: true,
    response: serverFacts,
  }),
  health: endpoint({
    method: "GET",
    path: "/health",
    summary: "Whether the server can do its job",
    open: true,
    urgent: true,
    response: health,
  }),
};
