// Reads the questions of a spreadsheet saved as CSV.
import { foldWords } from '@pupitre/core';
import Papa from 'papaparse';
import { readKey } from '../lesson/numberKey';
import { AuthorError } from '../problems';
import type { Entry, Imported } from './types';
import { asMarkdown } from './writeItem';

const LETTERS = [...'abcdef'];
const COLUMNS = ['question', ...LETTERS, 'reponse', 'tolerance', 'explication'];

interface Row {
  line: number;
  cells: string[];
  brokenQuotes: boolean;
}

function readRows(text: string, delimiter: string): Row[] {
  const rows: Row[] = [];
  let [line, cursor] = [1, 0];
  Papa.parse<string[]>(text, {
    delimiter,
    step({ data, errors, meta }) {
      const cells = data.map((cell) => cell.trim());
      if (cells.some(Boolean)) rows.push({ line, cells, brokenQuotes: errors.length > 0 });
      line += text.slice(cursor, meta.cursor).split('\n').length - 1;
      cursor = meta.cursor;
    },
  });
  return rows;
}

/** « Bonne réponse », « Réponses » and « Choix A » name the same columns as « réponse » and « A ». */
const columnOf = (header: string) =>
  foldWords(header).replace(/^bonnes? |^(choix|reponse|proposition) (?=.$)|\(s\)$|s$/g, '');

const isHeader = ({ cells }: Row) =>
  ['question', 'reponse'].every((name) => cells.some((cell) => columnOf(cell) === name));

function readNumeric(answer: string, tolerance: string): string {
  const key = readKey(answer)?.key;
  if (!key)
    throw new AuthorError(`Sans choix de A à F, la réponse doit être un nombre, et non « ${answer} ».`);
  const margin = readKey(tolerance)?.key;
  if (tolerance && (!margin || key.tolerance || (margin.unit && margin.unit !== key.unit))) {
    throw new AuthorError(`La tolérance « ${tolerance} » doit être un nombre, dans l’unité de la réponse.`);
  }
  return margin ? `${key.value} ± ${margin.value} ${key.unit ?? ''}`.trim() : answer;
}

function readQuestion({ cells, brokenQuotes }: Row, columns: string[], delimiter: string): Imported {
  if (brokenQuotes)
    throw new AuthorError(
      'Un guillemet " est mal fermé ; des lignes suivantes ont pu être prises avec celle-ci.',
    );
  const cell = (name: string) => cells[columns.indexOf(name)] ?? '';
  const offered = LETTERS.filter(cell);
  // An unquoted decimal comma shifts a row even when its last cells are empty.
  const mayBeShifted =
    delimiter === ',' && cells.length > columns.length && /\d,\d/.test(cells.join()) && !offered.length;
  if (mayBeShifted || cells.slice(columns.length).some(Boolean)) {
    throw new AuthorError(
      `Cette ligne a plus de cases que l’en-tête : mettez entre guillemets celles qui contiennent « ${delimiter} ».`,
    );
  }
  if (cell('g')) throw new AuthorError('Seuls les choix A à F sont lus : videz la colonne G.');
  if (!cell('question')) throw new AuthorError('La case « question » est vide.');
  if (!cell('reponse')) throw new AuthorError('La case « réponse » est vide.');

  const texts = { prompt: asMarkdown(cell('question')), explanation: asMarkdown(cell('explication')) };
  if (!offered.length)
    return {
      ...texts,
      kind: 'number',
      answer: asMarkdown(readNumeric(cell('reponse'), cell('tolerance')).replace(/(\d)\.(?=\d)/g, '$1,')),
    };
  const right = [
    ...cell('reponse')
      .toLowerCase()
      .replace(/\bet\b|[\s,;+&/.)]/g, ''),
  ];
  if (!right.every((letter) => offered.includes(letter))) {
    throw new AuthorError(
      `La réponse « ${cell('reponse')} » doit être une ou plusieurs lettres parmi ${offered.join(', ').toUpperCase()}.`,
    );
  }
  return {
    ...texts,
    kind: 'choices',
    choices: offered.map((letter) => ({ text: asMarkdown(cell(letter)), right: right.includes(letter) })),
  };
}

export function readCsv(text: string): Entry[] {
  // The header says which separator is in use: counting them is misled by titles and decimal commas.
  for (const delimiter of [';', ',', '\t']) {
    const rows = readRows(text, delimiter);
    const header = rows.find(isHeader);
    if (!header) continue;
    const columns = header.cells.map(columnOf);
    const twice = COLUMNS.find((name) => columns.indexOf(name) !== columns.lastIndexOf(name));
    if (twice)
      throw new AuthorError(
        `La colonne « ${header.cells[columns.indexOf(twice)]} » figure deux fois dans l’en-tête, ligne ${header.line}.`,
      );
    return rows
      .filter((row) => row.line > header.line && !isHeader(row))
      .map((row) => ({ line: row.line, read: () => readQuestion(row, columns, delimiter) }));
  }
  throw new AuthorError(
    'En-tête introuvable : une ligne doit nommer les colonnes « question » et « réponse », séparées par des points-virgules, des virgules ou des tabulations.',
  );
}
