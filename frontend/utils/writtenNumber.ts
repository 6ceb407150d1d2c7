// A typed number as a French textbook prints it.
import { tidyNumber } from '@pupitre/core';

const POWER = / ?(?:(e|[x×*·] ?10 ?\^)|10 ?\^) ?\(?\+?(-?\d+)\)?$/i;

const raised = (exponent: string) => exponent.replace(/./g, (sign) => '⁰¹²³⁴⁵⁶⁷⁸⁹'[Number(sign)] ?? '⁻');

export const writtenNumber = (typed: string): string =>
  tidyNumber(typed)
    .replace(
      POWER,
      (_, times: string | undefined, exponent: string) => `${times ? ' × ' : ''}10${raised(exponent)}`,
    )
    .replace(/\.(?!10[⁻⁰¹²³⁴-⁹])/g, ',')
    .replace(/-/g, '−');
