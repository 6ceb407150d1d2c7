// The part of a programme that can be tested: lessons with a quiz, and the chapters and subjects that have some.
import type { Subject } from '@pupitre/core';

export const quizzedSubjects = (subjects: readonly Subject[]): Subject[] =>
  subjects
    .map((subject) => ({
      ...subject,
      chapters: subject.chapters
        .map((chapter) => ({ ...chapter, lessons: chapter.lessons.filter(({ quizPoolId }) => quizPoolId) }))
        .filter(({ lessons }) => lessons.length > 0),
    }))
    .filter(({ chapters }) => chapters.length > 0);
