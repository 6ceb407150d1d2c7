// Separates the subjects that a pupil takes from the remaining specialities of the grade.
import type { Profile, Subject } from '@pupitre/core';

export function splitSubjects<T extends Pick<Subject, 'id' | 'speciality'>>(
  subjects: readonly T[],
  { specialities }: Pick<Profile, 'specialities'>,
) {
  const isEnrolled = ({ id, speciality }: T) => !speciality || specialities.includes(id);
  const enrolled = subjects.filter(isEnrolled);
  const others = subjects.filter((subject) => !isEnrolled(subject));
  /** The grade has specialities, and the profile names none of them. */
  const lacksSpecialities = others.length > 0 && !enrolled.some(({ speciality }) => speciality);
  const othersTitleKey = lacksSpecialities ? 'subjects.specialities' : 'subjects.otherSpecialities';
  return { enrolled, others, lacksSpecialities, othersTitleKey } as const;
}
