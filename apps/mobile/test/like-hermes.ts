// Takes away what Node and browsers have and a phone's Hermes lacks, so that using it fails here too.
const lacking = [
  [Array.prototype, ["toSorted"]],
  [Intl, ["DisplayNames", "ListFormat", "Locale", "PluralRules", "RelativeTimeFormat", "Segmenter"]],
  [globalThis, ["crypto"]],
] as const;

for (const [owner, names] of lacking) for (const name of names) Reflect.deleteProperty(owner, name);
