// Opens the search, from the header of a tab.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../IconButton';

export function SearchButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return <IconButton icon="search" label={t('search.label')} onPress={() => navigation.navigate('Search')} />;
}
