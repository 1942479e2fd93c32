import { useRef, useState } from 'react';
import type { View } from 'react-native';
import { onePerSake } from '../../domain/journal/rows';
import { Button, EmptyState, Loadable, Screen, SettingsSwitch, Stack, TopBar } from '../components/common';
import { useSharing } from '../components/common/useSharing';
import { TastingPicture } from '../components/journal/TastingPicture';
import { shareSnapshot } from '../device/snapshot';
import { useTranslation } from '../i18n';
import { selectSettings } from '../store/bar';
import { useAppSelector, useFeedLoading } from '../store/hooks';
import { selectHistory } from '../store/journal/history';
import type { ScreenProps } from '../types/routes';

export default function TastingPictureScreen({ navigation, route }: ScreenProps<'TastingPicture'>) {
  const { businessDay } = route.params;
  const { t } = useTranslation();
  const picture = useRef<View>(null);
  const [placeShown, setPlaceShown] = useState(true);
  const { name: barName } = useAppSelector(selectSettings);
  const ofDay = useAppSelector((state) => selectHistory(state, 'all')).filter(
    (row) => row.businessDay === businessDay,
  );
  const rows = onePerSake(ofDay.reverse());
  const places = [
    ...new Set(ofDay.map(({ own, serving }) => (serving ? barName : (own?.place ?? '')))),
  ].filter(Boolean);
  const { share, sharing } = useSharing(() => shareSnapshot(picture, `mokkiri-${businessDay}`));
  return (
    <Screen
      scroll
      header={<TopBar title={t('journal.picture.title')} />}
      footer={
        rows.length > 0 && (
          <Button icon="share-outline" label={t('journal.picture.share')} busy={sharing} onPress={share} />
        )
      }
    >
      <Loadable {...useFeedLoading('journal', 'notebook', 'catalogue')}>
        {rows.length === 0 ? (
          <EmptyState title={t('journal.picture.empty')}>
            <Button
              kind="secondary"
              label={t('journal.history.title')}
              onPress={() => navigation.popTo('History')}
            />
          </EmptyState>
        ) : (
          <Stack align="center" padding="lg">
            <TastingPicture ref={picture} day={businessDay} rows={rows} places={placeShown ? places : []} />
          </Stack>
        )}
        {places.length > 0 && (
          <SettingsSwitch
            label={t('journal.picture.showPlace')}
            value={placeShown}
            onChange={setPlaceShown}
          />
        )}
      </Loadable>
    </Screen>
  );
}
