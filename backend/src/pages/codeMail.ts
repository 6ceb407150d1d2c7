// The mail that carries a code.
import type { CodePurpose } from '../db/tables/accounts';
import type { Mail } from '../services/mailer';
import { renderView } from './files';
import { type Language, WORDS } from './language';

export function writeCodeMail(language: Language, purpose: CodePurpose, code: string): Omit<Mail, 'to'> {
  const { validity, [purpose]: words } = WORDS[language].mail;
  return {
    subject: `${code} ${words.subject}`,
    text: [words.lead, code, validity, words.notYou].join('\n\n'),
    html: renderView('mail', { ...words, validity, language, code }),
  };
}
