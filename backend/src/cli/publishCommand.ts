// `lessons publish`.
import { Command } from 'commander';
import { publishLessons } from '../services/publishService';
import { tellProblems, typedPath } from './lessonsTerminal';
import { queueMissingVideos } from '../services/renderedVideos';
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
    withDatabase(async ({ db, settings, clock }) => {
      const contentDir = content === undefined ? settings.contentDir : typedPath(content);
      const report = await publishLessons(db, { contentDir, reviewedOnly, onProgress: showProgress });
      if (report.applied) {
        await queueMissingVideos({ db, settings, clock });
        const { total, typeset, withdrawn } = report;
        console.log(
          `Leçons en ligne : ${total}. Nouvelles ou modifiées : ${typeset.length}. Retirées : ${withdrawn.length}.`,
        );
      } else {
        tellProblems(report.problems);
        console.error('Rien n’a été publié.');
      }
    }),
  );
