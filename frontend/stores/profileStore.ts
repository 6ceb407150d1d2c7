// The family's profiles, and the one that is studying. Changing them needs a connection.
import type { NewProfile, Profile, ProfileChange } from '@pupitre/core';
import { createStore } from 'zustand/vanilla';
import { outcomeOf } from '../services/api';
import { profileService } from '../services/profileService';
import type { Scope } from '../services/scope';
import type { Outcome } from '../types/resource';
import { createSharing } from '../utils/tasks';
import { createRecords, ONLY } from './records';

export type ProfileStore = ReturnType<typeof createProfileStore>;

/** `onGone` hears of each profile deleted, here or on another device. */
export function createProfileStore(scope: Scope, onGone: (profileId: string) => void) {
  const service = profileService(scope.api);
  const records = createRecords<{ list: Profile[] }>(scope, 'profiles', ['list']);
  const lastChoice = createRecords<{ id: string }>(scope, 'active', ['id']);
  const share = createSharing<Outcome<Profile[]>>();
  const tried = new Set<string>();
  let activeId = scope.tabProfile?.get() ?? lastChoice.get(ONLY)?.id;
  if (activeId) scope.tabProfile?.set(activeId);

  function derive() {
    const list = records.get(ONLY)?.list;
    return { list, active: list?.find(({ id }) => id === activeId) ?? null };
  }
  const store = createStore(derive);
  records.store.subscribe(() => store.setState(derive()));

  const all = () => store.getState().list ?? [];
  const exists = (profileId: string) => all().some(({ id }) => id === profileId);

  function forget(profileId: string): void {
    onGone(profileId);
    if (exists(profileId)) void records.put(ONLY, { list: all().filter(({ id }) => id !== profileId) });
  }

  async function fetchList(): Promise<Outcome<Profile[]>> {
    const before = store.getState().list;
    const outcome = await outcomeOf(service.list());
    if (!outcome.ok) return outcome;
    // A list asked for before a profile was added would pass that profile off as deleted.
    if (store.getState().list !== before) return fetchList();
    const list = outcome.value;
    for (const { id } of all()) if (!list.some((profile) => profile.id === id)) onGone(id);
    if (JSON.stringify(list) !== JSON.stringify(before)) void records.put(ONLY, { list });
    return outcome;
  }

  async function save(profileId: string, call: Promise<Profile>): Promise<Outcome<Profile>> {
    const outcome = await outcomeOf(call);
    if (outcome.ok) {
      const saved = outcome.value;
      const list = exists(saved.id)
        ? all().map((old) => (old.id === saved.id ? saved : old))
        : [...all(), saved];
      void records.put(ONLY, { list });
    } else if (outcome.reason === 'profile_not_found') forget(profileId);
    else if (outcome.reason === 'profile_limit') void refresh();
    return outcome;
  }

  const refresh = () => share(ONLY, fetchList);

  return {
    store,
    all,
    exists,
    forget,
    refresh,
    active: () => store.getState().active,
    select(profileId: string | null): void {
      activeId = profileId ?? '';
      scope.tabProfile?.set(activeId);
      void lastChoice.put(ONLY, { id: activeId });
      store.setState(derive());
    },
    create({ id, ...fields }: NewProfile): Promise<Outcome<Profile>> {
      const creating = service.create({ id, ...fields });
      // An earlier try whose reply was lost has made the profile, and the form may have changed since.
      const retried = tried.has(id);
      tried.add(id);
      return save(id, retried ? creating.then(() => service.update(id, fields)) : creating);
    },
    update: (profileId: string, change: ProfileChange) => save(profileId, service.update(profileId, change)),
    async remove(profileId: string): Promise<Outcome> {
      const outcome = await outcomeOf(service.remove(profileId));
      if (!outcome.ok && outcome.reason !== 'profile_not_found') return outcome;
      forget(profileId);
      return { ok: true, value: undefined };
    },
  };
}
