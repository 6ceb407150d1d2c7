// `npm run lessons -- …`: the commands of authors and operators.
import { Command } from 'commander';
import { SetupError } from '../errors/SetupError';
import { speakFrench } from './lessonsLanguage';

// Only the command that was asked for is loaded, so that checking a lesson is quick and needs no database.
const COMMANDS: Record<string, () => Promise<Command>> = {
  check: async () => (await import('./lessonsCheck')).checkCommand,
  publish: async () => (await import('./publishCommand')).publishCommand,
  reports: async () => (await import('./reportsCommand')).reportsCommand,
};

const program = speakFrench(
  new Command('lessons').description('Écrire, vérifier et publier les leçons de Pupitre.'),
);
const known = Object.entries(COMMANDS);
const asked = known.filter(([name]) => name === process.argv[2]);
for (const [, load] of asked.length ? asked : known) program.addCommand(speakFrench(await load()));

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof SetupError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
