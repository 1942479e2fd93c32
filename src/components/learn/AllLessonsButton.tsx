import { useNavigation } from '@react-navigation/native';
import { useTranslation } from '../../i18n';
import { Button } from '../common';

export function AllLessonsButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      label={t('learn.lesson.all')}
      onPress={() => navigation.navigate('Tabs', { screen: 'Learn' }, { pop: true })}
    />
  );
}
