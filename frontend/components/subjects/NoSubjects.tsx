// Stands in for the subjects of a grade in which no lesson is published.
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../StateView';

export function NoSubjects() {
  const { t } = useTranslation();
  return <EmptyState icon="library-outline" title={t('subjects.none')} message={t('subjects.noneHint')} />;
}
