import { sizes } from "@watch/shared/limits";
import iconv from "iconv-lite";
import { chardet } from "jschardet";
import Papa from "papaparse";
import { ListError } from "./errors";

const SEPARATORS = ["\t", ";", ",", "|"];
const SAMPLE_LINES = 200;
const SAMPLE_LINE_LENGTH = 2000;

/** What Excel saves in Europe. With more to choose from, short lists are misread more often. */
const ENCODINGS = [
  "ascii",
  "utf-8",
  "utf-16",
  "utf-16-le",
  "mac-roman",
  "windows-1250",
  "windows-1251",
  "windows-1252",
  "windows-1253",
  "windows-1254",
  "windows-1257",
];

/** A few names fit several encodings almost equally. Western European is then by far the most common. */
const CLOSE_ENOUGH = 0.95;

export function decodeText(bytes: Uint8Array): { text: string; lettersGuessed: boolean } {
  const guesses = chardet.detectAll(bytes, {
    includeEncodings: ENCODINGS,
    maxBytes: sizes.residentListBytes,
    ignoreThreshold: true,
  });
  const least = (guesses[0]?.confidence ?? 0) * CLOSE_ENOUGH;
  const western = guesses.find((guess) => guess.encoding === "Windows-1252" && guess.confidence >= least);
  const encoding = (western ?? guesses[0])?.encoding ?? "utf-8";
  return {
    text: iconv.decode(bytes, encoding).replaceAll(/\r+\n?/g, "\n"),
    lettersGuessed: !/^(utf|ascii)/i.test(encoding),
  };
}

/** The rows of a CSV file, of pasted cells, or of a list of recipients (one row for each). */
export function readText(text: string): string[][] {
  if (text.includes("\0")) {
    throw new ListError("notAList");
  }
  if (text.split("\n", sizes.residentListLines).length === sizes.residentListLines)
    throw new ListError("tooLarge");
  const sample = text
    .trimStart()
    .split("\n", SAMPLE_LINES)
    .map((line) => line.slice(0, SAMPLE_LINE_LENGTH))
    .filter((line) => line.trim() !== "");
  const isRecipientList = sample.filter(holdsOnlyRecipients).length * 2 > sample.length;
  return isRecipientList ? splitRecipients(text) : splitCells(text, likeliestSeparator(sample));
}

function holdsOnlyRecipients(line: string): boolean {
  if (/[\t|]/.test(line)) return false;
  if (/^("[^"]*" *|[^<>;,"]*|[^<>;,"\d]*, [^<>;,"\d]*)<[^<>]*>\s*($|[;,]\s*$|[;,].*@)/.test(line))
    return true;
  const entries = line.split(/[;,]/).filter((entry) => entry.trim() !== "");
  const addresses = entries.filter((entry) => entry.includes("@"));
  return entries[0] === addresses[0] && addresses.length * 2 > entries.length;
}

function splitRecipients(text: string): string[][] {
  return text.split("\n").flatMap((line) => {
    const entries: string[] = [];
    let pending = "";
    for (const { 0: whole, 1: entry = "", 2: separator, index } of line.matchAll(
      /((?:"[^"]{0,200}"|<[^<>]{0,300}>|[^;,])+)([;,]?)/g,
    )) {
      const isGlued = /\S/.test(line[index + whole.length] ?? "");
      const continues = isGlued || (separator === "," && !/\.\p{L}{2}/u.test(entry));
      if (continues && !/[@<]/.test(entry) && entry.trim() !== "") {
        pending += whole;
        continue;
      }
      // "Lind, Per <…>" is one recipient. So is "anna,berg@example.org", which then fails as an address.
      entries.push(pending + entry);
      pending = "";
    }
    if (pending) entries.push(pending.slice(0, -1));
    const filled = entries.filter((entry) => entry.trim() !== "");
    return filled.length > 0 ? filled.map((entry) => [entry]) : [[]];
  });
}

/** Papa Parse's own guess is misled by title rows and by the comma in "Lind, Per". */
function likeliestSeparator(sample: string[]): string {
  const linesSplitBy = (delimiter: string): number =>
    sample.filter((line) => line.replaceAll(/"[^"]*"/g, "").includes(delimiter)).length;
  const most = Math.max(...SEPARATORS.map(linesSplitBy));
  return SEPARATORS.find((separator) => linesSplitBy(separator) >= most * 0.75) ?? "\t";
}

function splitCells(text: string, delimiter: string): string[][] {
  // A space between the separator and an opening quote would make the quotes part of the text.
  const tight = text.replaceAll(new RegExp(`(^|[${delimiter}]) {1,20}"`, "gm"), '$1"');
  const { data, errors } = Papa.parse<string[]>(tight, { delimiter, newline: "\n" });
  const [error] = errors;
  if (error) {
    throw new ListError("strayQuote", (error.row ?? 0) + 1);
  }
  return data;
}
