import iconv from 'iconv-lite';
import { expect, test } from 'vitest';
import { folderWith } from '../../test/lessons';
import { MAX_TEXT_BYTES, readText } from './readText';

const read = (bytes) => readText(folderWith({ a: bytes })('a'));
const TEXTS = [
  'question;réponse\n2+2;4',
  'Où ?',
  'Le cœur, l’été : 5 €…',
  'À côté « ÉÈ » 3 m² à 20 °C',
  'a ~{b~} c',
];

test.each([
  ['utf-8', false],
  ['utf-8', true],
  ['utf-16le', true],
  ['windows-1252', false],
])('reads %s (byte order mark: %s) with Windows line ends', (encoding, addBOM) => {
  expect(TEXTS.map((text) => read(iconv.encode(text.replace('\n', '\r\n'), encoding, { addBOM })))).toEqual(
    TEXTS,
  );
});

test.each([
  ['PK\x03\x04\0\0', /classeur/],
  ['', /vide/],
  ['rÃ©ponse', /accents abîmés/],
  [Buffer.alloc(MAX_TEXT_BYTES + 1), /500 ko/],
])('names why it refuses file %#', (bytes, cause) => {
  expect(() => read(bytes)).toThrow(cause);
});
