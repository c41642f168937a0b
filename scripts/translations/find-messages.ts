import { type NodePath, parseSync, traverse, types } from "@babel/core";

export interface Message {
  english: string;
  context: string | undefined;
  /** The names of the values passed, where the call spells them out. */
  names: string[] | undefined;
  file: string;
}

/** Words that only operators and programmers read. */
const englishCalls =
  /^(new )?((Type|Range|Operator)?Error|GiveUp|LaneDown|RegExp)$|(^|\.)(log|console)\.\w+$|\.(describe|meta|for)$/;
const englishProperties = new Set(["summary", "fontFamily"]);
const wordedProperties = /^(aria-label|title|label|placeholder|detail|hint|body|subject|message|error|alt)$/;
const KEPT = /\bnot translated\b/i;

/** A capitalised word and another, three small words, or a word that ends a sentence. */
const prose =
  /\p{Lu}\p{Ll}*[,:'’]?\p{Ll}* [\p{L}\d…]|\p{Ll}+ \p{Ll}+ \p{Ll}+|^\p{Lu}\p{Ll}+[.!?…]$|… \p{Ll}{2,}( |$|[.,])/u;

/** A path prints as its code, which Babel's types leave out. */
function codeOf(path: unknown): string {
  return String(path);
}

function isForProgrammers(path: NodePath): boolean {
  return Boolean(
    path.find((outer) => {
      const { node } = outer;
      if (node.leadingComments?.some(({ value }) => KEPT.test(value))) return true;
      if (outer.isCallExpression() || outer.isNewExpression())
        return englishCalls.test(codeOf(outer.get("callee")));
      if (types.isTaggedTemplateExpression(node)) return types.isIdentifier(node.tag, { name: "sql" });
      if (!types.isObjectProperty(node) || !types.isIdentifier(node.key)) return outer.isTSType();
      const isJobName = node.key.name === "name" && /\blane:/.test(codeOf(outer.parentPath));
      return isJobName || englishProperties.has(node.key.name);
    }),
  );
}

/** Where it is shown, one word is enough. */
function isShown(path: NodePath): boolean {
  const { parent, parentPath, key } = path;
  if (
    parentPath &&
    (parentPath.isConditionalExpression() ||
      parentPath.isLogicalExpression() ||
      parentPath.isJSXExpressionContainer())
  )
    return key !== "test" && isShown(parentPath);
  if (types.isJSXAttribute(parent))
    return types.isJSXIdentifier(parent.name) && wordedProperties.test(parent.name.name);
  if (types.isObjectProperty(parent))
    return types.isIdentifier(parent.key) && wordedProperties.test(parent.key.name);
  return types.isJSXElement(parent);
}

function namesIn(values: types.Node | undefined): string[] | undefined {
  if (!values) return [];
  if (!types.isObjectExpression(values)) return undefined;
  const names = values.properties.map(
    (each) => types.isObjectProperty(each) && types.isIdentifier(each.key) && each.key.name,
  );
  return names.every((name) => name !== false) ? names : undefined;
}

/** The calls of `t` in one file, and the words in it that bypass the catalogue. */
export function findMessages(file: string, source: string): { messages: Message[]; faults: string[] } {
  const messages: Message[] = [];
  const faults: string[] = [];
  const fault = ({ node }: NodePath, what: string): void =>
    void faults.push(`${file}:${node.loc?.start.line} ${what}`);

  function checkWords(path: NodePath, text: string): void {
    const words = text.replace(/<style>[^]*<\/style>|<[^>]*>/g, "\n").trim();
    const isArgument =
      types.isCallExpression(path.parent) &&
      types.isIdentifier(path.parent.callee) &&
      /^(t|formatDate)$/.test(path.parent.callee.name);
    if (isArgument || words.startsWith("Bearer ") || path.key === "key") return;
    if ((prose.test(words) || (/\p{L}{2}/u.test(words) && isShown(path))) && !isForProgrammers(path))
      fault(path, `bypasses t(): ${words.replace(/\s+/g, " ").slice(0, 70)}`);
  }

  const plugins = file.endsWith("x") ? (["typescript", "jsx"] as const) : (["typescript"] as const);
  const tree = parseSync(source, {
    configFile: false,
    babelrc: false,
    parserOpts: { plugins: [...plugins] },
  });
  traverse(tree as types.File, {
    StringLiteral: (path) => checkWords(path, path.node.value),
    JSXText: (path) => checkWords(path, path.node.value),
    TemplateLiteral: (path) => checkWords(path, path.node.quasis.map(({ value }) => value.cooked).join("…")),
    CallExpression(path) {
      if (!types.isIdentifier(path.node.callee, { name: "t" })) return;
      const [english, values, context] = path.node.arguments;
      if (!types.isStringLiteral(english))
        return fault(path, "gives t() something other than a plain string");
      if (!path.getFunctionParent()) fault(path, "calls t() before the language is known");
      messages.push({
        file,
        english: english.value,
        names: namesIn(values),
        context: types.isStringLiteral(context) ? context.value : undefined,
      });
    },
  });
  return { messages, faults };
}
