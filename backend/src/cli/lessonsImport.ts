// `lessons import`.
import { formatProblem } from '@pupitre/authoring';
import { importQuestions } from '@pupitre/authoring/import';
import { Command } from 'commander';
import { typedPath } from './lessonsTerminal';

export const importCommand = new Command('import')
  .description('convertit un fichier GIFT (Moodle) ou CSV en questions et exercices')
  .argument('<fichier>', '.gift, .txt ou .csv, de 500 ko et 2 000 questions au plus', typedPath)
  .action(async (file: string) => {
    const { markdown, imported, unexplained, skipped } = await importQuestions(file);
    process.stdout.write(markdown);
    for (const problem of skipped) console.error(formatProblem(problem));
    if (unexplained.length) console.error(`Explications à rédiger : ${unexplained.join(', ')}.`);
    if (imported)
      console.error(`Questions importées : ${imported}. Ignorées (ci-dessus) : ${skipped.length}.`);
    else process.exitCode = 1;
  });
