import { z } from "zod";
import { sizes } from "../limits";
import { skippingUnknown } from "./tolerance";

export const pageQuery = z.object({
  cursor: z.string().min(1).max(sizes.cursor).optional(),
  limit: z.coerce.number<number>().int().min(1).max(sizes.pageItems).default(50),
});
export type PageQuery = z.output<typeof pageQuery>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: skippingUnknown(item), nextCursor: z.string().nullable() });
}
