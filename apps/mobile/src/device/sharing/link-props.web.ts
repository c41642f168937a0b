/** A new tab, so that this one goes on listening for alerts. */
export function linkProps(href: string): object {
  return { href, hrefAttrs: { target: "_blank", rel: "noopener noreferrer" } };
}
