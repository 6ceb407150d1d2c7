// Lets a pupil of 1re or Terminale name their specialities, out of those in the grade's catalogue.
import { MAX_SPECIALITIES, type Grade } from '@pupitre/core';
import { useTranslation } from 'react-i18next';
import { useCatalogue } from '../../hooks/useContent';
import { Chip, ChipGroup } from '../Chip';
import { Spinner } from '../Spinner';

interface Props {
  grade: Grade;
  chosen: string[];
  onChange: (chosen: string[]) => void;
}

export function SpecialityChips({ grade, chosen, onChange }: Props) {
  const { t } = useTranslation();
  const catalogue = useCatalogue(grade);
  if (catalogue.status === 'loading') return <Spinner label={t('states.loading')} />;
  const offered = catalogue.data?.subjects.filter((subject) => subject.speciality);
  if (!offered?.length) return null;

  return (
    <ChipGroup
      role="group"
      label={t('profileForm.specialities')}
      hint={t('profileForm.specialitiesHint', { max: MAX_SPECIALITIES })}
    >
      {offered.map(({ id, name }) => {
        const selected = chosen.includes(id);
        return (
          <Chip
            key={id}
            role="checkbox"
            label={name}
            selected={selected}
            disabled={!selected && chosen.length >= MAX_SPECIALITIES}
            onPress={() => onChange(selected ? chosen.filter((other) => other !== id) : [...chosen, id])}
          />
        );
      })}
    </ChipGroup>
  );
}
