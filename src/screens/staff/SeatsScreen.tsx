import { useState } from 'react';
import { tablesOf, type Party } from '../../../domain/visits/parties';
import {
  EmptyState,
  IconButton,
  Loadable,
  Pill,
  Row,
  Screen,
  Section,
  SettingsGroup,
  SettingsSwitch,
  Stack,
  Text,
  TopBar,
} from '../../components/common';
import { useQuickOperation } from '../../components/orders/board/useQuickOperation';
import { SettleSheet, type Settling } from '../../components/till/counter/SettleSheet';
import { PartyCards } from '../../components/visits/PartyCards';
import { PartySheet } from '../../components/visits/PartySheet';
import { useTranslation } from '../../i18n';
import { useAppSelector, useFeedLoading } from '../../store/hooks';
import { selectOrderingPaused } from '../../store/menu/offers';
import { useParties } from '../../store/visits/floor';
import { space } from '../../theme';
import type { ScreenProps } from '../../types/routes';

export default function SeatsScreen({ navigation }: ScreenProps<'Seats'>) {
  const { t } = useTranslation();
  const loading = useFeedLoading('floor', 'board', 'settings', 'menu');
  const { present, gone, freeSeats, now } = useParties();
  const [openId, setOpenId] = useState<string>();
  const [bill, setBill] = useState<Settling>();
  const opened = [...present, ...gone].find((party) => party.visitId === openId);
  const cardProps = {
    now,
    onOpen: (party: Party) => setOpenId(party.visitId),
    onSettle: setBill,
  };

  const walkIn = (
    <IconButton
      icon="add"
      label={t('bar.routes.SpokenOrder')}
      onPress={() => navigation.navigate('SpokenOrder')}
    />
  );
  return (
    <Screen wide scroll header={<TopBar title={t('bar.routes.Seats')} right={walkIn} />}>
      <Loadable {...loading}>
        <PauseSwitch />
        <Stack gap="section" padding="lg">
          {gone.length > 0 && (
            <Section title={t('visits.seats.gone')}>
              <PartyCards tables={tablesOf(gone)} {...cardProps} />
            </Section>
          )}
          {present.length > 0 ? (
            <Section title={t('visits.seats.parties', { count: present.length })}>
              <PartyCards tables={tablesOf(present)} {...cardProps} />
            </Section>
          ) : (
            <EmptyState title={t('visits.seats.empty')} hint={t('visits.seats.emptyHint')} />
          )}
          {freeSeats.length > 0 && (
            <FreeSeats seats={freeSeats} onPress={(seat) => navigation.navigate('SpokenOrder', { seat })} />
          )}
        </Stack>
      </Loadable>
      {opened && (
        <PartySheet
          party={opened}
          onSettle={() => setBill({ holderId: opened.holderId })}
          onClose={() => setOpenId(undefined)}
        />
      )}
      {bill && <SettleSheet {...bill} onClose={() => setBill(undefined)} />}
    </Screen>
  );
}

function PauseSwitch() {
  const { t } = useTranslation();
  const paused = useAppSelector(selectOrderingPaused);
  const { run, busy } = useQuickOperation('pauseOrdering');
  return (
    <SettingsGroup>
      <SettingsSwitch
        icon="pause-circle-outline"
        label={t('visits.seats.pause')}
        hint={t(paused ? 'visits.seats.pausedHint' : 'visits.seats.pauseHint')}
        destructive={paused}
        value={paused}
        disabled={busy}
        onChange={(wanted) => run({ paused: wanted })}
      />
    </SettingsGroup>
  );
}

function FreeSeats({ seats, onPress }: { seats: string[]; onPress: (seat: string) => void }) {
  const { t } = useTranslation();
  return (
    <Section title={t('visits.seats.free')}>
      <Stack gap="sm">
        <Text variant="small">{t('visits.seats.freeHint')}</Text>
        <Row wrap style={{ columnGap: space.sm }}>
          {seats.map((seat) => (
            <Pill key={seat} label={seat} trailingIcon="add" onPress={() => onPress(seat)} />
          ))}
        </Row>
      </Stack>
    </Section>
  );
}
