// The active pupil's catalogue, with their specialities first.
import { sortSubjects } from '@pupitre/core';
import { useCatalogue } from './useContent';
import { useActiveProfile } from './useProfiles';

export function useProgramme(): ReturnType<typeof useCatalogue> {
  const catalogue = useCatalogue();
  const specialities = useActiveProfile()?.specialities ?? [];
  if (catalogue.status !== 'ready') return catalogue;
  return {
    ...catalogue,
    data: { ...catalogue.data, subjects: sortSubjects(catalogue.data.subjects, specialities) },
  };
}
