// Searches as the pupil types: on the server, or failing that in the titles that the device holds.
import { GRADES, type Grade, type SearchResult } from '@pupitre/core';
import { searchTitles } from '@pupitre/core/search';
import { useEffect, useState } from 'react';
import { useOnline } from './useConnection';
import { useDevice } from './useDevice';

const TYPING_PAUSE_MS = 200;
const MIN_LENGTH = 2;

export type SearchScope = 'grade' | 'all';

export interface Found {
  query: string;
  scope: SearchScope;
  results: SearchResult[];
  titlesOnly: boolean;
}

/** The last results stay on screen until the next ones arrive. */
export function useSearch(typed: string, grade: Grade, scope: SearchScope): Found | 'idle' | 'searching' {
  const { catalogues, content } = useDevice();
  const online = useOnline();
  const [found, setFound] = useState<Found | null>(null);
  const query = typed.trim();
  const idle = query.length < MIN_LENGTH;
  if (idle && found) setFound(null);

  useEffect(() => {
    if (idle) return;
    async function search(): Promise<Found> {
      const outcome = online ? await content.search(query, grade, scope) : null;
      if (outcome?.ok) return { query, scope, results: outcome.value, titlesOnly: false };
      const held = await Promise.all((scope === 'all' ? GRADES : [grade]).map(catalogues.restore));
      const lessons = held.flatMap((catalogue) => catalogue?.lessons ?? []);
      return { query, scope, results: searchTitles(lessons, query, grade), titlesOnly: true };
    }
    let wanted = true;
    const pause = setTimeout(() => void search().then((next) => wanted && setFound(next)), TYPING_PAUSE_MS);
    return () => {
      wanted = false;
      clearTimeout(pause);
    };
  }, [catalogues, content, online, idle, query, grade, scope]);

  return idle ? 'idle' : (found ?? 'searching');
}
