import { z } from "zod";
import { id, instant } from "./fields";

/** `report`, `alarm` and `chat` follow each group's toggles. Nothing mutes `alert` or `group`. */
export const noticeTopic = z.enum(["alert", "report", "alarm", "chat", "group"]);
export type NoticeTopic = z.output<typeof noticeTopic>;

/** What a notification says. It leaves our app, so it never holds a position or an address. */
export const noticeContent = z.object({
  topic: noticeTopic,
  title: z.string(),
  body: z.string(),
  /** The screen that it opens, such as `/alerts/ID`. */
  path: z.string(),
  /** The alert, report, conversation or group that it is about. */
  subjectId: id,
  /** Whose name or words it holds. It is erased with their account. */
  authorId: id.nullable(),
  /** Should wake a sleeping person. */
  rings: z.boolean(),
});
export type NoticeContent = z.output<typeof noticeContent>;

export const notice = noticeContent.extend({ id, createdAt: instant });
export type Notice = z.output<typeof notice>;
