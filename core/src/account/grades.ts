// The seven school years, youngest first.
export const GRADES = ['6e', '5e', '4e', '3e', '2nde', '1re', 'Tle'] as const;
export type Grade = (typeof GRADES)[number];

export const hasSpecialities = (grade: Grade): boolean => grade === '1re' || grade === 'Tle';
