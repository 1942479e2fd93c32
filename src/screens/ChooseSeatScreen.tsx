import { useState } from 'react';
import {
  Button,
  ChipGrid,
  EmptyState,
  Loadable,
  Question,
  RefusalNote,
  Screen,
  TopBar,
} from '../components/common';
import { CheckInButton } from '../components/visits/CheckInButton';
import { useOnline } from '../context/online';
import { useTranslation } from '../i18n';
import { selectSettings } from '../store/bar';
import { useAppSelector, useFeedLoading, useOperation } from '../store/hooks';
import { useActiveVisit } from '../store/visits/ownVisit';
import type { ScreenProps } from '../types/routes';

export default function ChooseSeatScreen({ navigation, route }: ScreenProps<'ChooseSeat'>) {
  const { t } = useTranslation();
  const online = useOnline();
  const loading = useFeedLoading('visit', 'settings');
  const visit = useActiveVisit();
  const { seats } = useAppSelector(selectSettings);
  const { run, busy, refusal } = useOperation('chooseSeat');
  const [picked, setPicked] = useState<string>();
  const seat = picked ?? seats.find((known) => known === route.params?.seat) ?? visit?.seat;

  async function sit() {
    if (seat && (await run({ seat })).ok && navigation.isFocused()) navigation.goBack();
  }

  if (!visit || seats.length === 0) {
    return (
      <Screen scroll color="deepPage" header={<TopBar />}>
        <Loadable {...loading}>
          {visit ? (
            <EmptyState pose="serving" title={t('visits.seat.counter')} hint={t('visits.seat.noSeats')} />
          ) : (
            <EmptyState title={t('visits.seat.needsVisit')}>
              <CheckInButton />
            </EmptyState>
          )}
        </Loadable>
      </Screen>
    );
  }
  const footer = (
    <>
      <RefusalNote refusal={refusal} />
      <Button
        size="large"
        label={t('visits.seat.confirm')}
        busy={busy}
        disabled={!seat || !online}
        onPress={sit}
      />
    </>
  );
  return (
    <Screen scroll color="deepPage" padding="xxl" gap="xxl" header={<TopBar />} footer={footer}>
      <Question title={t('visits.seat.title')} hint={t('visits.seat.lead')} />
      <ChipGrid
        label={t('visits.seat.label')}
        options={seats.map((name) => ({ value: name, label: name }))}
        value={seat ?? null}
        onChange={setPicked}
      />
    </Screen>
  );
}
