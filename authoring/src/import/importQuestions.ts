// Turns a GIFT or CSV file into the Quiz and Exercices sections of a lesson.
import path from 'node:path';
import { readText } from '../files/readText';
import { readLesson } from '../lesson/readLesson';
import { attempt, AuthorError, reportTo } from '../problems';
import type { Problem } from '../types';
import { readCsv } from './csv';
import { readGift } from './gift';
import type { Entry } from './types';
import { writeItem } from './writeItem';

const MAX_ITEMS = 2000;
const READERS: Record<string, (text: string) => Entry[]> = {
  '.csv': readCsv,
  '.tsv': readCsv,
  '.gift': readGift,
  '.txt': readGift,
};

export interface ImportResult {
  markdown: string;
  imported: number;
  /** The ids of the items that came with no explanation. */
  unexplained: string[];
  /** Each item left out, or why the file could not be read at all. */
  skipped: Problem[];
}

function readEntries(file: string): Entry[] {
  const read = READERS[path.extname(file).toLowerCase()];
  if (!read)
    throw new AuthorError(
      'Format inconnu : enregistrez un tableau en CSV (.csv), ou exportez de Moodle en GIFT (.gift ou .txt).',
    );
  const entries = read(readText(file));
  if (!entries.length) throw new AuthorError('Ce fichier ne contient aucune question.');
  if (entries.length > MAX_ITEMS)
    throw new AuthorError(`Ce fichier dépasse la limite de ${MAX_ITEMS} questions : découpez-le.`);
  return entries;
}

/** An item is kept only if a lesson would accept it. */
async function requireValid(file: string, section: string, item: string): Promise<void> {
  const { problems } = await readLesson(
    file,
    `---\nid: a\ntitre: a\nauteur: a\n---\n# Cours\na\n# ${section}\n${item}`,
  );
  if (problems.length)
    throw new AuthorError(
      problems.map(({ message }) => message.replace(/^« [qe]\d+ »/, 'Cette question')).join(' '),
    );
}

export async function importQuestions(file: string): Promise<ImportResult> {
  const skipped: Problem[] = [];
  const unexplained: string[] = [];
  const report = reportTo(skipped, file);
  const sections: Record<'Quiz' | 'Exercices', string[]> = { Quiz: [], Exercices: [] };

  for (const { line, read } of (await attempt(report, 1, () => readEntries(file))) ?? []) {
    await attempt(report, line, async () => {
      const item = read();
      const [section, letter] =
        item.kind === 'choices' || item.kind === 'number'
          ? (['Quiz', 'q'] as const)
          : (['Exercices', 'e'] as const);
      const id = letter + String(sections[section].length + 1).padStart(2, '0');
      const written = writeItem(id, item);
      await requireValid(file, section, written);
      sections[section].push(written);
      if (!item.explanation) unexplained.push(id);
    });
  }
  const markdown = Object.entries(sections)
    .flatMap(([title, items]) => (items.length ? [`# ${title}\n`, ...items] : []))
    .join('\n');
  return { markdown, imported: sections.Quiz.length + sections.Exercices.length, unexplained, skipped };
}
