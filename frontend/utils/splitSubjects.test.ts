import { expect, it } from 'vitest';
import { splitSubjects } from './splitSubjects';

const history = { id: 'histoire', speciality: false };
const nsi = { id: 'nsi', speciality: true };
const svt = { id: 'svt', speciality: true };

it('enrols a pupil in the common subjects and the named specialities', () => {
  expect(splitSubjects([history, nsi, svt], { specialities: ['nsi'] })).toMatchObject({
    enrolled: [history, nsi],
    others: [svt],
    lacksSpecialities: false,
  });
});

it('flags a profile that names none of the specialities of its grade', () => {
  expect(splitSubjects([history, nsi], { specialities: [] }).lacksSpecialities).toBe(true);
});

it('does not flag a profile whose grade has no specialities', () => {
  expect(splitSubjects([history], { specialities: [] }).lacksSpecialities).toBe(false);
});
