// `npm run -s dev:token`: prints a bearer token of the running dev backend.
import { runProgram, SetupError } from '@pupitre/backend';
import { Command } from 'commander';
import { randomUUID } from 'node:crypto';
import { buyPremium } from '../store/buyPremium';
import { devPorts } from './ports';
import { readInbox, signInByMail } from './testLogin';

async function printToken(email: string, { premium }: { premium?: boolean }) {
  const { api, inbox } = devPorts();
  const apiUrl = `http://localhost:${api}`;
  const token = await signInByMail(apiUrl, email, () => readInbox(`http://localhost:${inbox}`)).catch(
    (error: Error) => {
      throw new SetupError(
        error.cause
          ? `Nothing answers at ${apiUrl}: start \`npm run dev\` with the same PORT.`
          : error.message,
      );
    },
  );
  if (premium) await buyPremium(apiUrl, token, randomUUID());
  console.log(token);
}

runProgram(() =>
  new Command('npm run -s dev:token --')
    .argument('<email>')
    .option('--premium', 'also buy a year at the stand-in store')
    .showHelpAfterError()
    .action(printToken)
    .parseAsync(),
);
