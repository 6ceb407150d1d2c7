// The colour and icon of each subject.
import type { Tone } from './colors';
import type { IconName } from './icons';

export interface SubjectLook {
  tone: Tone;
  icon: IconName;
}

const LOOKS: Record<string, SubjectLook> = {
  mathematiques: { tone: 'primary', icon: 'calculator-outline' },
  francais: { tone: 'rose', icon: 'book-outline' },
  philosophie: { tone: 'rose', icon: 'bulb-outline' },
  histoire: { tone: 'amber', icon: 'hourglass-outline' },
  geographie: { tone: 'teal', icon: 'map-outline' },
  emc: { tone: 'sky', icon: 'people-outline' },
  'enseignement-scientifique': { tone: 'lime', icon: 'telescope-outline' },
  'physique-chimie': { tone: 'violet', icon: 'flask-outline' },
  svt: { tone: 'success', icon: 'leaf-outline' },
  ses: { tone: 'accent', icon: 'trending-up-outline' },
  hggsp: { tone: 'danger', icon: 'earth-outline' },
  hlp: { tone: 'fuchsia', icon: 'library-outline' },
  snt: { tone: 'indigo', icon: 'hardware-chip-outline' },
  nsi: { tone: 'indigo', icon: 'code-slash-outline' },
  si: { tone: 'neutral', icon: 'construct-outline' },
};

/** The catalogue may name a subject that is newer than the installed app. */
const NEW_SUBJECT: SubjectLook = { tone: 'primary', icon: 'school-outline' };

export const subjectLook = (subjectId: string): SubjectLook => LOOKS[subjectId] ?? NEW_SUBJECT;
