// The root of the data layer: it holds the sign-in, and swaps the stores when that begins or ends.
import { createStore } from 'zustand/vanilla';
import { openLanguageStore } from '../stores/settingsStore';
import type { DeviceParts, Session } from '../types/device';
import type { Outcome } from '../types/resource';
import { createQueue } from '../utils/tasks';
import { createApi, outcomeOf } from './api';
import { authService, type Grant } from './authService';
import { createDeviceData, type DeviceData } from './deviceData';
import { createScope, type Scope } from './scope';
import { openShelf } from './shelf';
import { openStorage, ownKey } from './storage';

const SESSION_KEY = 'session';

interface Opened {
  session: Session | null;
  scope: Scope;
  data: DeviceData;
}

export type Device = Awaited<ReturnType<typeof createDevice>>;

/** Resolves once the storage is read: it never waits for the network. */
export async function createDevice(parts: DeviceParts) {
  const storage = await openStorage(parts.storage);
  const languageStore = await openLanguageStore(storage);
  const api = createApi(parts.api);
  const auth = authService(api);
  const inTurn = createQueue();
  const storedSession = () => storage.read<Session>(SESSION_KEY, ['token', 'accountId']);
  let hasNetwork = true;

  async function open(session: Session | null): Promise<Opened> {
    const shelf = await openShelf(storage, session?.accountId ?? null);
    const scope = createScope(parts, {
      session,
      shelf,
      online: hasNetwork,
      onRefused: () => end(session, 'refused'),
    });
    const data = createDeviceData(scope, languageStore, async () => {
      await end(session, 'left');
      if (session) await outcomeOf(auth.revoke(session.token));
    });
    const grade = data.profiles.active()?.grade;
    if (grade) await data.catalogues.restore(grade);
    return { session, scope, data };
  }

  let current = await open(await storedSession());
  const store = createStore(() => current.data);
  void current.data.wake();

  async function changeTo(
    session: Session | null,
    { keepWork = true, alongWith = [] as string[] } = {},
  ): Promise<void> {
    const sameAccount = session?.accountId === current.session?.accountId;
    current.scope.stop();
    await current.scope.shelf.close(sameAccount ? 'all' : keepWork ? 'work' : 'nothing', alongWith);
    if (!sameAccount) parts.tabProfile?.set('');
    current = await open(session);
    store.setState(current.data, true);
    void current.data.wake();
  }

  function end(session: Session | null, how: 'refused' | 'left'): Promise<void> {
    return inTurn(async () => {
      if (current.session !== session) return;
      // Another tab may have signed in since: that sign-in is not this one's to end.
      const stored = await storedSession();
      const successor = stored?.token === session?.token ? null : stored;
      await changeTo(successor, { keepWork: how === 'refused', alongWith: successor ? [] : [SESSION_KEY] });
      if (how === 'refused' && !successor) parts.notify('signedOut');
    });
  }

  async function signInWith(token: string): Promise<void> {
    const session = { token, accountId: (await auth.owner(token)).id };
    await inTurn(async () => {
      if (!(await storage.write(SESSION_KEY, session))) parts.notify('saveFailed');
      await changeTo(session);
    });
  }

  return {
    store,
    authorizeUrl: api.getUri({ url: '/auth/authorize' }),
    signInWith,
    signIn: (grant: Grant): Promise<Outcome> => outcomeOf(auth.exchange(grant).then(signInWith)),
    /** What the system says of the network. Any answer from the server overrules it. */
    setNetwork(connected: boolean): void {
      if (connected === hasNetwork && connected === current.scope.connection.getState().online) return;
      hasNetwork = connected;
      if (connected) void current.data.wake();
      current.scope.setOnline(connected);
    },
    /** Another browser tab has changed a key of the storage, or all of them. */
    changedElsewhere: (storeKey: string | null): Promise<void> =>
      inTurn(async () => {
        const key = storeKey === null ? SESSION_KEY : ownKey(storeKey);
        if (key === null) return;
        if (key !== SESSION_KEY) return current.scope.shelf.changedElsewhere(key);
        const stored = await storedSession();
        if (stored?.token !== current.session?.token) await changeTo(stored);
      }),
    stop: (): void => current.scope.stop(),
  };
}
