import { useState } from 'react';
import { useTranslation } from 'react-i18next';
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
import { useOnline } from '../context/online';
import { selectSettings } from '../store/bar';
import { useAppSelector, useFeedLoading, useOperation } from '../store/hooks';
import { useActiveVisit } from '../store/visit';
import type { ScreenProps } from '../types/routes';
import { CheckInButton } from './parts/ordering/CheckInButton';

export default function ChooseSeatScreen({ navigation }: ScreenProps<'ChooseSeat'>) {
  const { t } = useTranslation();
  const online = useOnline();
  const loading = useFeedLoading('visit', 'settings');
  const visit = useActiveVisit();
  const { seats } = useAppSelector(selectSettings);
  const { run, busy, refusal } = useOperation('chooseSeat');
  const [picked, setPicked] = useState<string>();
  const seat = picked ?? visit?.seat;

  async function sit() {
    if (seat && (await run({ seat })).ok && navigation.isFocused()) navigation.goBack();
  }

  if (!visit || seats.length === 0) {
    return (
      <Screen scroll color="deepPage" header={<TopBar />}>
        <Loadable {...loading}>
          {visit ? (
            <EmptyState pose="serving" title={t('ordering.seat.counter')} hint={t('ordering.seat.noSeats')} />
          ) : (
            <EmptyState title={t('ordering.seat.needsVisit')}>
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
        label={t('ordering.seat.confirm')}
        busy={busy}
        disabled={!seat || !online}
        onPress={sit}
      />
    </>
  );
  return (
    <Screen scroll color="deepPage" padding="xxl" gap="xxl" header={<TopBar />} footer={footer}>
      <Question title={t('ordering.seat.title')} hint={t('ordering.seat.lead')} />
      <ChipGrid
        label={t('ordering.seat.label')}
        options={seats.map((name) => ({ value: name, label: name }))}
        value={seat ?? null}
        onChange={setPicked}
      />
    </Screen>
  );
}
