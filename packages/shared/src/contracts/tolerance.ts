// An app may be older than its server. The server checks what it sends against the contracts as they
// are; the app reads with `tolerant`, which allows for values that a newer server has added.
import { z } from "zod";

const fallbacks = z.registry<{ value: unknown }>();
const pageItemLists = z.registry();

/** For an enum in something that must stay visible: the app reads a value it does not know as `fallback`. */
export function withFallback<Schema extends z.ZodType, const Fallback>(
  schema: Schema,
  fallback: Fallback,
): z.ZodType<z.output<Schema> | Fallback, z.input<Schema>> {
  const copy = schema.clone();
  fallbacks.add(copy, { value: fallback });
  return copy as z.ZodType<z.output<Schema>, z.input<Schema>>;
}

/** A list from which the app leaves out an item with a type or an enum value that it does not know. */
export function skippingUnknown<Item extends z.ZodType>(item: Item): z.ZodArray<Item> {
  const list = z.array(item);
  pageItemLists.add(list);
  return list;
}

function isUnknownValue(issue: z.core.$ZodIssue): boolean {
  return issue.code === "invalid_value" || (issue.code === "invalid_union" && "discriminator" in issue);
}

/** An item that is broken in another way still fails its list, so that a fault never looks like an empty list. */
function knownItems(item: z.ZodType): z.ZodType {
  return z.array(z.unknown()).transform((items, context) =>
    items.flatMap((each) => {
      const parsed = item.safeParse(each);
      if (parsed.success) return [parsed.data];
      if (!parsed.error.issues.some(isUnknownValue)) context.addIssue(parsed.error.message);
      return [];
    }),
  );
}

function loosen(schema: z.core.$ZodType): z.ZodType {
  const strict = schema as z.ZodType;
  const fallback = fallbacks.get(strict);
  if (fallback) return strict.catch(fallback.value);
  if (strict instanceof z.ZodNullable) return loosen(strict.unwrap()).nullable();
  if (strict instanceof z.ZodOptional) return loosen(strict.unwrap()).optional();
  if (strict instanceof z.ZodArray) {
    return pageItemLists.has(strict) ? knownItems(loosen(strict.element)) : z.array(loosen(strict.element));
  }
  if (strict instanceof z.ZodObject) {
    const shape = Object.entries(strict.shape).map(([name, field]) => [name, loosen(field)]);
    return z.object(Object.fromEntries(shape));
  }
  if (strict instanceof z.ZodRecord && strict.keyType instanceof z.ZodEnum) {
    return z.object(Object.fromEntries(strict.keyType.options.map((key) => [key, loosen(strict.valueType)])));
  }
  if (strict instanceof z.ZodUnion)
    return strict.clone({ ...strict.def, options: strict.options.map(loosen) });
  return strict;
}

const loosened = new WeakMap<z.ZodType, z.ZodType>();

/** The schema as the app reads it, whether from a response, an event or its own storage. */
export function tolerant<Schema extends z.ZodType>(schema: Schema): z.ZodType<z.output<Schema>> {
  const known = loosened.get(schema) ?? loosen(schema);
  loosened.set(schema, known);
  return known as z.ZodType<z.output<Schema>>;
}
