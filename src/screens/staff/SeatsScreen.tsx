import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Party } from '../../../domain/visits/parties';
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
import { PartyCards } from '../../components/console/PartyCards';
import { useParties } from '../../store/console';
import { useAppSelector, useFeedLoading } from '../../store/hooks';
import { selectOrderingPaused } from '../../store/menu';
import { space } from '../../theme';
import type { ScreenProps } from '../../types/routes';
import { PartySheet } from '../parts/console/PartySheet';
import { SettleSheet, type Bill } from '../parts/console/SettleSheet';
import { useQuickOperation } from '../parts/console/useQuickOperation';

export default function SeatsScreen({ navigation }: ScreenProps<'Seats'>) {
  const { t } = useTranslation();
  const loading = useFeedLoading('floor', 'board', 'settings', 'menu');
  const { present, gone, freeSeats, now } = useParties();
  const [openId, setOpenId] = useState<string>();
  const [bill, setBill] = useState<Bill>();
  const opened = [...present, ...gone].find((party) => party.visitId === openId);
  const cardProps = {
    now,
    onOpen: (party: Party) => setOpenId(party.visitId),
    onSettle: ({ tab }: Party) => setBill({ tab }),
  };

  const walkIn = (
    <IconButton
      icon="add"
      label={t('staff.routes.WalkInOrder')}
      onPress={() => navigation.navigate('WalkInOrder')}
    />
  );
  return (
    <Screen wide scroll header={<TopBar title={t('staff.routes.Seats')} right={walkIn} />}>
      <Loadable {...loading}>
        <PauseSwitch />
        <Stack gap="section" padding="lg">
          {gone.length > 0 && (
            <Section title={t('staff.seats.gone')}>
              <PartyCards parties={gone} {...cardProps} />
            </Section>
          )}
          {present.length > 0 ? (
            <Section title={t('staff.seats.parties', { count: present.length })}>
              <PartyCards parties={present} {...cardProps} />
            </Section>
          ) : (
            <EmptyState title={t('staff.seats.empty')} hint={t('staff.seats.emptyHint')} />
          )}
          {freeSeats.length > 0 && (
            <FreeSeats seats={freeSeats} onPress={(seat) => navigation.navigate('WalkInOrder', { seat })} />
          )}
        </Stack>
      </Loadable>
      {opened && <PartySheet party={opened} onClose={() => setOpenId(undefined)} />}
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
        label={t('staff.seats.pause')}
        hint={t(paused ? 'staff.seats.pausedHint' : 'staff.seats.pauseHint')}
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
    <Section title={t('staff.seats.free')}>
      <Stack gap="sm">
        <Text variant="small">{t('staff.seats.freeHint')}</Text>
        <Row wrap style={{ columnGap: space.sm }}>
          {seats.map((seat) => (
            <Pill key={seat} label={seat} trailingIcon="add" onPress={() => onPress(seat)} />
          ))}
        </Row>
      </Stack>
    </Section>
  );
}
