// What the importers read. Texts are Markdown, but for the answers of a blank.
export type Imported = { prompt: string; explanation: string } & (
  | { kind: 'choices'; choices: { text: string; right: boolean }[] }
  | { kind: 'number'; answer: string }
  | { kind: 'pairs'; pairs: [string, string][] }
  | { kind: 'blank'; before: string; accepted: string[]; after: string }
);

export interface Entry {
  line: number;
  /** Throws an AuthorError that says why the item is skipped. */
  read: () => Imported;
}
