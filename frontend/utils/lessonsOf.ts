// A subject's lessons, in the order of its chapters.
import type { Lesson, Subject } from '@pupitre/core';

export const lessonsOf = (subject: Subject): Lesson[] =>
  subject.chapters.flatMap((chapter) => chapter.lessons);
