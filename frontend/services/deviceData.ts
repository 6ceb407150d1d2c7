// Builds the stores of one sign-in. The next sign-in gets new ones, so nothing passes from one account to another.
import { createAccountStore } from '../stores/accountStore';
import { createCacheStore } from '../stores/cacheStore';
import { CATALOGUE_KEYS, createCatalogueStore } from '../stores/catalogueStore';
import { createDownloadStore } from '../stores/downloadStore';
import { createExerciseStore } from '../stores/exerciseStore';
import { createHistoryStore } from '../stores/historyStore';
import { createOutbox } from '../stores/outboxStore';
import { createPracticeStore } from '../stores/practiceStore';
import { createProfileStore } from '../stores/profileStore';
import { createQuizStore } from '../stores/quizStore';
import { createSettingsStore, type LanguageStore } from '../stores/settingsStore';
import { createSubscriptionStore } from '../stores/subscriptionStore';
import type { Outcome } from '../types/resource';
import { createContentReader } from './contentReader';
import { createFeedback } from './feedback';
import { createLessonContent, partKey } from './lessonContent';
import { createPracticeService, listReviewLessonIds } from './practiceService';
import type { Scope } from './scope';
import { createStudyRecorder } from './studyRecorder';
import { createSyncEngine } from './syncEngine';

export type DeviceData = ReturnType<typeof createDeviceData>;

export function createDeviceData(scope: Scope, languageStore: LanguageStore, leave: () => Promise<void>) {
  const outbox = createOutbox(scope);
  const history = createHistoryStore(scope, outbox);
  const profiles = createProfileStore(scope, forgetProfile);
  const work = { outbox, history, profiles };
  const sync = createSyncEngine(scope, { ...work, refreshOthers });
  const quizzes = createQuizStore(scope, work);
  const exercises = createExerciseStore(scope, work);
  const feedback = createFeedback(scope, outbox);
  const settings = createSettingsStore(scope, languageStore);
  const account = createAccountStore(scope, { outbox, sendWaiting: sync.send, leave });

  const cache = createCacheStore(scope, listPinnedPrefixes);
  const subscription = createSubscriptionStore(scope, sync.now);
  const reader = createContentReader(cache, subscription, feedback);
  const catalogues = createCatalogueStore(scope, cache, reader);
  const content = createLessonContent(scope, { cache, reader, catalogues, subscription });
  const downloads = createDownloadStore(scope, cache, content, subscription);
  const study = createStudyRecorder(scope, work, downloads.keepLesson);
  const practice = createPracticeStore(scope, work, study.savePracticeRun);
  const practiceQuestions = createPracticeService(scope, cache, content);

  function forgetProfile(profileId: string): void {
    void outbox.remove((write) => write.profileId === profileId);
    for (const store of [history, quizzes, exercises, practice, settings])
      void store.forgetProfile(profileId);
  }

  function refreshOthers(): Promise<Outcome<unknown>>[] {
    // Every sibling's programme, so that any of them can take the tablet offline.
    const grades = new Set(profiles.all().map(({ grade }) => grade));
    return [account.refresh(), subscription.refresh(), ...[...grades].map(catalogues.refresh)];
  }

  /** The cache keys of the catalogues, of every draft's questions, and of each profile's next daily review. */
  function listPinnedPrefixes(): string[] {
    const reviewLessonIds = profiles
      .all()
      .flatMap(({ id }) =>
        listReviewLessonIds(history.view(id).summary, scope.clock.now(), { reviewCount: 1 }),
      );
    const draftPools = [
      ...quizzes.all().map(({ attempt }) => attempt),
      ...practice.all().flatMap(({ items }) => items),
    ];
    return [
      CATALOGUE_KEYS,
      ...draftPools.map(({ lessonId, poolVersion }) => partKey('quiz', lessonId, poolVersion)),
      ...exercises.all().map(({ lessonId, setVersion }) => partKey('exercises', lessonId, setVersion)),
      ...reviewLessonIds.map((lessonId) => partKey('quiz', lessonId, '')),
    ];
  }

  function tidyDrafts(): void {
    quizzes.tidy();
    exercises.tidy();
    practice.tidy();
  }
  tidyDrafts();
  history.store.subscribe(tidyDrafts);

  profiles.store.subscribe(({ list = [], active }, before) => {
    const isNew = list.some(
      ({ id, grade }) => !before.list?.some((old) => old.id === id && old.grade === grade),
    );
    if (isNew || (active && active.id !== before.active?.id)) void sync.now();
  });

  return {
    account,
    cache,
    catalogues,
    content,
    downloads,
    exercises,
    feedback,
    history,
    outbox,
    practice,
    practiceQuestions,
    profiles,
    quizzes,
    settings,
    study,
    subscription,
    sync,
    signedIn: scope.isOpen(),
    connection: scope.connection,
    baseUrl: scope.baseUrl,
    newId: scope.newId,
    /** The app has been launched, or has come back to the front. */
    async wake(): Promise<void> {
      if (!scope.isOpen()) return;
      tidyDrafts();
      subscription.tick();
      await sync.now();
    },
  };
}
