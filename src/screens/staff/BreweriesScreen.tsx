import { useState } from 'react';
import { BreweryList } from '../../components/catalogue/editor/BreweryList';
import { Button, Loadable, Screen, TopBar } from '../../components/common';
import { useTranslation } from '../../i18n';
import { useFeedLoading } from '../../store/hooks';
import type { ScreenProps } from '../../types/routes';

export default function BreweriesScreen({ navigation }: ScreenProps<'Breweries'>) {
  const { t } = useTranslation();
  const loading = useFeedLoading('catalogue');
  const [text, setText] = useState('');
  return (
    <Screen
      header={<TopBar title={t('catalogue.breweries.title')} />}
      footer={
        <Button
          icon="add"
          label={t('catalogue.breweries.add')}
          onPress={() => navigation.navigate('BreweryEditor')}
        />
      }
    >
      <Loadable {...loading}>
        <BreweryList
          text={text}
          onChangeText={setText}
          onChoose={(breweryId) => navigation.navigate('BreweryEditor', { breweryId })}
        />
      </Loadable>
    </Screen>
  );
}
