// Records in a lesson's front matter that a teacher has read its current text.
import { renameSync, writeFileSync } from 'node:fs';
import { parseDocument } from 'yaml';
import { compileLessons } from './compile';
import { readText } from './files/readText';
import { readFrontMatter, splitFrontMatter } from './lesson/frontMatter';
import { reportTo } from './problems';
import type { Problem } from './types';

/** Records nothing unless every lesson is free of problems. */
export async function recordReview(
  files: string[],
  { by, on }: { by: string; on: string },
): Promise<Problem[]> {
  const problems = (await compileLessons(files)).flatMap((result) => result.problems);
  if (problems.length) return problems;
  for (const file of files) {
    const source = readText(file);
    const parts = splitFrontMatter(source);
    const frontMatter = readFrontMatter(file, source, reportTo(problems, file));
    if (!parts || !frontMatter) continue;
    const yaml = parseDocument(parts.yaml);
    yaml.set('relecture', { par: by, le: on, empreinte: frontMatter.textHash() });
    // Written aside first, so that a failed write cannot cost the lesson.
    writeFileSync(
      `${file}.tmp`,
      `---\n${yaml.toString({ lineWidth: 0, flowCollectionPadding: false })}---\n${parts.body}`,
    );
    renameSync(`${file}.tmp`, file);
  }
  return problems;
}
