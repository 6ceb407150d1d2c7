// The parts of a lesson: where each is kept, when a copy is stale, and what needs premium.
import type { ExerciseSet, Grade, Lesson, PlacedLesson, Pool, Sheet, Video } from '@pupitre/core';
import type { CacheStore } from '../stores/cacheStore';
import type { CatalogueStore } from '../stores/catalogueStore';
import type { SubscriptionStore } from '../stores/subscriptionStore';
import type { Loaded, Outcome, Source } from '../types/resource';
import { outcomeOf } from './api';
import { ready, type ContentReader } from './contentReader';
import { contentService } from './contentService';
import type { Scope } from './scope';

export interface SheetRef {
  lessonId: string;
  kind: Sheet['kind'];
  path: string | null;
  version: string | null;
}

export const sheetRef = (lesson: Lesson, kind: Sheet['kind']): SheetRef => ({
  lessonId: lesson.id,
  kind,
  path: kind === 'course' ? lesson.courseSheetPath : lesson.revisionSheetPath,
  version: lesson.versions[kind],
});

/** Pools and exercise sets are kept by version, so that an update never changes one in use. */
export const partKey = (part: keyof Lesson['versions'], lessonId: string, version: string): string =>
  part === 'quiz' || part === 'exercises' ? `${part}/${lessonId}/${version}` : `${part}/${lessonId}`;

const unexplained = <T extends { explanation?: string }>(item: T): T => ({ ...item, explanation: undefined });
export const freePool = (pool: Pool): Pool =>
  pool.explained ? { ...pool, explained: false, questions: pool.questions.map(unexplained) } : pool;
export const freeExerciseSet = (set: ExerciseSet): ExerciseSet =>
  set.explained ? { ...set, explained: false, items: set.items.map(unexplained) } : set;

export type VideoState = Loaded<Video> | { status: 'rendering'; data?: undefined };

interface Stores {
  cache: CacheStore;
  reader: ContentReader;
  catalogues: CatalogueStore;
  subscription: SubscriptionStore;
}

export type LessonContent = ReturnType<typeof createLessonContent>;

export function createLessonContent(scope: Scope, { cache, reader, catalogues, subscription }: Stores) {
  const service = contentService(scope.api);
  const isPremium = () => subscription.access() === 'premium';

  function lessonSource(lessonId: string): Source<PlacedLesson> {
    const unlisted = reader.source<PlacedLesson>(() => ({
      part: 'lesson',
      lessonId,
      key: `lesson/${lessonId}`,
      fields: ['id', 'versions', 'preview'],
      isCurrent: () => false,
      fetch: () => service.lesson(lessonId),
    }));
    return {
      peek: () => catalogues.findLesson(lessonId) ?? unlisted.peek(),
      async load(showMeanwhile) {
        const listed = catalogues.findLesson(lessonId);
        return listed ? ready(listed) : unlisted.load(showMeanwhile);
      },
    };
  }

  function storedSheet({ lessonId, kind, path, version }: SheetRef): Source<Sheet> {
    if (!path || !version) return { peek: () => undefined, load: async () => ({ status: 'missing' }) };
    return reader.source<Sheet>(() => ({
      part: kind,
      lessonId,
      key: partKey(kind, lessonId, version),
      fields: ['version', 'blocks', 'assets'],
      isCurrent: (held) => held.version === version,
      fetch: () => service.sheet(path),
    }));
  }

  function sheetSource(ref: SheetRef): Source<Sheet> {
    const source = storedSheet(ref);
    if (ref.kind === 'course') return source;
    return {
      peek: () => undefined,
      load: async (showMeanwhile) =>
        (await subscription.recheck()) === 'premium' ? source.load(showMeanwhile) : { status: 'locked' },
    };
  }

  /** Exactly the version asked for; else the latest, for which any copy on the device may stand in. */
  function versioned(part: 'quiz' | 'exercises', lessonId: string, asked?: string | null) {
    const version = asked ?? lessonSource(lessonId).peek()?.versions[part] ?? 'latest';
    const key = partKey(part, lessonId, version);
    const copies = cache.keysUnder(partKey(part, lessonId, ''));
    return {
      part,
      lessonId,
      request: partKey(part, lessonId, asked ?? 'latest'),
      key: asked || copies.includes(key) ? key : (copies[0] ?? key),
      keyOf: (value: Pool | ExerciseSet) => partKey(part, lessonId, value.version),
      isCurrent: (held: Pool | ExerciseSet) => held.version === version && (held.explained || !isPremium()),
    };
  }

  const poolSource = (lessonId: string, version?: string | null) =>
    reader.source<Pool>(() => ({
      ...versioned('quiz', lessonId, version),
      fields: ['version', 'questions', 'assets'],
      fetch: () => service.pool(lessonId, version),
    }));

  function exerciseSource(lessonId: string, version?: string | null): Source<ExerciseSet> {
    const { peek, load } = reader.source<ExerciseSet>(() => ({
      ...versioned('exercises', lessonId, version),
      fields: ['version', 'items', 'assets'],
      fetch: () => service.exerciseSet(lessonId, version),
    }));
    return {
      peek,
      async load(showMeanwhile) {
        const loaded = await load(showMeanwhile);
        // Unlike a quiz, a run is not marked against its version, so another copy is better than none.
        const hasOther = version && cache.keysUnder(partKey('exercises', lessonId, '')).length > 0;
        return !loaded.data && hasOther ? exerciseSource(lessonId).load(showMeanwhile) : loaded;
      },
    };
  }

  return {
    lessonSource,
    storedSheet,
    sheetSource,
    poolSource,
    exerciseSource,
    lesson: (lessonId: string) => lessonSource(lessonId).load(),
    async pool(lessonId: string, version?: string | null): Promise<Loaded<Pool>> {
      const loaded = await poolSource(lessonId, version).load();
      return loaded.data && !isPremium() ? ready(freePool(loaded.data)) : loaded;
    },
    /** The server alone says who may watch, so being offline comes before being locked. */
    async video(lessonId: string, path: string | null): Promise<VideoState> {
      if (!path) return { status: 'missing' };
      const rechecking = subscription.recheck();
      if (subscription.access() === 'unverified') await rechecking;
      const outcome = await outcomeOf(service.video(path));
      if (!outcome.ok) return { status: await reader.explain(outcome.reason, { part: 'video', lessonId }) };
      return outcome.value ? ready(outcome.value) : { status: 'rendering' };
    },
    search: (q: string, grade: Grade, within: 'grade' | 'all' = 'grade') =>
      outcomeOf(service.search(q, grade, within)),
    async downloadPdf(lesson: Lesson, kind: Sheet['kind']): Promise<Outcome> {
      const { path } = sheetRef(lesson, kind);
      if (!path) return { ok: false, reason: 'not_found' };
      const name = `${lesson.id}-${kind === 'course' ? 'cours' : 'revision'}.pdf`;
      const outcome = await outcomeOf(
        service.pdf(path).then((content) => scope.saveFile({ name, mimeType: 'application/pdf', content })),
      );
      if (!outcome.ok) await reader.explain(outcome.reason, { part: kind, lessonId: lesson.id });
      return outcome;
    },
  };
}
