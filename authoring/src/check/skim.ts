// Skims a lesson's id and questions without parsing it, since one lesson is compared with hundreds of others.
import { readFileSync } from 'node:fs';

export interface SkimmedQuestion {
  file: string;
  line: number;
  id: string;
  /** These three are Markdown as typed. */
  prompt: string;
  choices: string[];
  answers: string[];
}

export interface SkimmedLesson {
  file: string;
  id: string | undefined;
  questions: SkimmedQuestion[];
}

export function skim(file: string, source = readFileSync(file, 'utf8')): SkimmedLesson {
  const questions: SkimmedQuestion[] = [];
  let [fenced, inQuiz] = [false, false];
  source.split('\n').forEach((text, index) => {
    if (text.startsWith('```')) fenced = !fenced;
    if (!fenced && text.startsWith('# ')) inQuiz = /^# +quiz/i.test(text);
    if (!inQuiz || !text) return;
    const question = questions.at(-1);
    if (!fenced && text.startsWith('## ')) {
      questions.push({
        file,
        line: index + 1,
        id: text.slice(3).trim(),
        prompt: '',
        choices: [],
        answers: [],
      });
    } else if (question) {
      const [key, tick, value = ''] =
        (!fenced && /^(?:[-*+] \[(.)\]|R[ée]ponse\s*:)\s*(.*\S)/i.exec(text)) || [];
      if (tick) question.choices.push(value);
      if (key && tick !== ' ') question.answers.push(value);
      if (!key && (fenced || !/^(>|(Calcul|Forme)\s*:)/.test(text))) question.prompt += `${text}\n`;
    }
  });
  return { file, id: /^id: *["']?([\w-]+)/m.exec(source)?.[1], questions };
}
