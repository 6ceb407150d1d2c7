// Stands for any of deferredScreens.ts. Unlike React.lazy, it tries again after a failed download.
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { UnreadyScreen } from '../components/lesson/Unready';
import { useResource } from '../hooks/useResource';
import type { Source } from '../types/resource';
import type * as Screens from './deferredScreens';

type Name = keyof typeof Screens;

let fetched: Record<Name, ComponentType> | undefined;

const source: Source<Record<Name, ComponentType>> = {
  peek: () => fetched,
  async load() {
    fetched ??= await import('./deferredScreens').catch(() => undefined);
    return fetched ? { status: 'ready', data: fetched } : { status: 'offline' };
  },
};

export function DeferredScreen({ route: { name } }: { route: { name: Name } }) {
  const { t } = useTranslation();
  const screens = useResource(source);
  if (!screens.data) return <UnreadyScreen title={t(`screens.${name}`)} resource={screens} />;
  const Fetched = screens.data[name];
  return <Fetched />;
}
