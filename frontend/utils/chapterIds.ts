// The ids of every chapter of `subjects`, in programme order.
import type { Subject } from '@pupitre/core';

export const listChapterIds = (subjects: readonly Subject[]): string[] =>
  subjects.flatMap(({ chapters }) => chapters.map(({ id }) => id));
