import { confirm, isCancel, password, text } from "@clack/prompts";
import { kebabCase } from "es-toolkit";
import { OperatorError } from "#platform/operator-error";
import type { Answers, Question } from "./questions";

interface Known {
  /** From flags. These questions are not asked. */
  given: Partial<Answers>;
  /** From an earlier run or try. These are offered as the answers. */
  before: Partial<Answers>;
}

function unlessCancelled<T>(reply: T | symbol): T {
  if (isCancel(reply)) throw new OperatorError("Stopped. Nothing was changed.");
  return reply as T;
}

async function prompt({ message, rule, secret }: Question, offered: string): Promise<string> {
  if (secret) {
    const reply = await password({ message: offered ? `${message} (Enter keeps the present one)` : message });
    return unlessCancelled<string>(reply) || offered;
  }
  const validate = (reply: string = ""): string | undefined =>
    rule.safeParse(reply).error?.issues[0]?.message;
  return unlessCancelled<string>(await text({ message, initialValue: offered, validate }));
}

/** Without a terminal it takes what it would have offered, and names every flag that is missing or wrong. */
export async function ask(questions: Question[], { given, before }: Known): Promise<Answers> {
  const answers = Object.fromEntries(questions.map(({ name }) => [name, ""])) as Answers;
  const faults: string[] = [];
  for (const question of questions) {
    const { name, needs, rule, suggest } = question;
    if (needs && !answers[needs]) continue;
    const offered = before[name] || suggest?.(answers) || "";
    const { data, error } = rule.safeParse(
      given[name] ?? (process.stdin.isTTY ? await prompt(question, offered) : offered),
    );
    if (error) faults.push(`--${kebabCase(name)}: ${error.issues[0]?.message}`);
    else answers[name] = data;
  }
  if (faults.length > 0) throw new OperatorError(faults.join("\n"));
  return answers;
}

/** Without a terminal, the answer is no. */
export async function agrees(message: string): Promise<boolean> {
  return process.stdin.isTTY && unlessCancelled<boolean>(await confirm({ message }));
}
