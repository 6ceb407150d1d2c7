// `lessons stats`.
import { formatStats, readOutline } from '@pupitre/authoring';
import { Command } from 'commander';
import { contentDir, tellProblems, typedPath } from './lessonsTerminal';

export const statsCommand = new Command('stats')
  .description('compte les leçons écrites et prévues, par classe et par matière')
  .option('--content <dossier>', 'le dossier des leçons, à la place de CONTENT_DIR', typedPath)
  .action(async ({ content = contentDir() }: { content?: string }) => {
    const { outline, problems } = await readOutline(content);
    console.log(formatStats(outline));
    tellProblems(problems);
  });
