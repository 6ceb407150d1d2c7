// `lessons review`.
import { recordReview } from '@pupitre/authoring/review';
import { foldWords, localDay } from '@pupitre/core';
import { daySchema } from '@pupitre/core/schemas';
import { Command, InvalidArgumentError } from 'commander';
import { tellProblems, typedPath } from './lessonsTerminal';

const today = () => localDay(Date.now());

function readName(typed: string): string {
  if (!/\p{L}/u.test(typed) || foldWords(typed) === 'modele')
    throw new InvalidArgumentError('Donnez le nom de l’enseignant qui a relu.');
  return typed.trim();
}

function readDay(typed: string): string {
  if (!daySchema.safeParse(typed).success || typed > today())
    throw new InvalidArgumentError('Donnez une date passée, écrite AAAA-MM-JJ.');
  return typed;
}

export const reviewCommand = new Command('review')
  .description('note qu’un enseignant a relu le texte actuel ; toute modification annule la relecture')
  .argument('<fichiers...>', 'les leçons relues')
  .requiredOption('--by <nom>', 'l’enseignant, tel que les élèves liront son nom', readName)
  .option('--on <date>', 'le jour de la relecture (AAAA-MM-JJ), sinon aujourd’hui', readDay)
  .action(async (paths: string[], { by, on = today() }: { by: string; on?: string }) => {
    const files = [...new Set(paths.map(typedPath))];
    const problems = await recordReview(files, { by, on });
    tellProblems(problems);
    console.log(
      problems.length ? 'Aucune relecture n’a été notée.' : `Leçons relues par ${by} : ${files.length}.`,
    );
  });
