// `lessons publish`.
import { formatProblem } from '@pupitre/authoring';
import { Command } from 'commander';
import { publishLessons } from '../services/publishService';
import { withDatabase } from './withDatabase';

const LOGGED_STEP = 50;

/** One line that rewrites itself on a terminal; a line now and then in a log. */
function showProgress(done: number, total: number): void {
  const line = `Mise en page : ${done}/${total}`;
  if (process.stderr.isTTY) process.stderr.write(`\r${line}${done === total ? '\n' : ''}`);
  else if (done === total || done % LOGGED_STEP === 0) console.error(line);
}

export const publishCommand = new Command('publish')
  .description('publie les leçons : toutes ou aucune')
  .option('--content <dossier>', 'le dossier des leçons, à la place de CONTENT_DIR')
  .option('--reviewed-only', 'ne laisse en ligne que les leçons relues par un enseignant')
  .action(({ content, reviewedOnly }: { content?: string; reviewedOnly?: boolean }) =>
    withDatabase(async ({ db, settings }) => {
      const contentDir = content ?? settings.contentDir;
      const report = await publishLessons(db, { contentDir, reviewedOnly, onProgress: showProgress });
      if (report.applied) {
        const { total, typeset, withdrawn } = report;
        console.log(
          `Leçons en ligne : ${total}. Nouvelles ou modifiées : ${typeset.length}. Retirées : ${withdrawn.length}.`,
        );
      } else {
        console.error([...report.problems.map(formatProblem), 'Rien n’a été publié.'].join('\n'));
        process.exitCode = 1;
      }
    }),
  );
