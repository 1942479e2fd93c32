import { useNavigation } from '@react-navigation/native';
import { createSelector } from '@reduxjs/toolkit';
import { useState } from 'react';
import { shallowEqual } from 'react-redux';
import { Host } from '../../assets/art/Host';
import { useTranslation } from '../../i18n';
import { selectRole } from '../../store/account/session';
import { selectSettings } from '../../store/bar';
import { selectSakeList } from '../../store/catalogue';
import { useAppSelector } from '../../store/hooks';
import { selectMenu } from '../../store/menu/offers';
import { selectPasscode } from '../../store/visits/floor';
import { Button, Card, Row, SettingsGroup, SettingsRow, Stack, Tag, Text, useCramped } from '../common';
import { PricingSheet } from '../menu/PricingSheet';

const STEPS = ['BarSettings', 'Pricing', 'Sakes', 'Stock', 'Passcode'] as const;

/** Whether each step is done, by the screen or sheet where it is done. */
const selectSetUp = createSelector(
  [selectSettings, selectSakeList, selectMenu, selectPasscode],
  (settings, sakes, menu, passcode) => ({
    BarSettings: settings.name !== '',
    Pricing: menu.pricingChosen,
    Sakes: sakes.length > 0,
    Stock: Object.keys(menu.offers).length > 0,
    Passcode: passcode !== undefined,
  }),
);

/** What stands between a new bar and its first order. Nothing once it is all done. */
export function SetUpChecklist() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const done = useAppSelector(selectSetUp, shallowEqual);
  const admin = useAppSelector(selectRole) === 'admin';
  const finished = STEPS.filter((step) => done[step]).length;
  const [pricing, setPricing] = useState(false);
  const start = (step: (typeof STEPS)[number]) =>
    step === 'Pricing' ? setPricing(true) : navigation.navigate(step);
  // A bar that opens without answering keeps its prices before tax.
  if (STEPS.every((step) => done[step] || step === 'Pricing')) return null;
  return (
    <>
      {!done.Sakes && <FirstSake />}
      <SettingsGroup title={t('bar.setUp.title', { finished, steps: STEPS.length })}>
        {STEPS.map((step) => {
          const allowed = admin || (step !== 'BarSettings' && step !== 'Pricing');
          const hint = t(allowed ? `bar.setUp.${step}.hint` : 'bar.setUp.askAdmin');
          return (
            <SettingsRow
              key={step}
              icon={done[step] ? 'checkmark-circle' : 'ellipse-outline'}
              label={t(`bar.setUp.${step}.label`)}
              hint={done[step] ? undefined : hint}
              right={done[step] ? <Tag label={t('common.done')} color="success" /> : undefined}
              onPress={allowed && !done[step] ? () => start(step) : undefined}
            />
          );
        })}
      </SettingsGroup>
      {pricing && <PricingSheet onClose={() => setPricing(false)} />}
    </>
  );
}

function FirstSake() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const cramped = useCramped();
  return (
    <Stack padding="xl" style={{ paddingBottom: 0 }}>
      <Card color="plum" padding="xl" gap="md">
        <Row gap="sm">
          <Stack fill gap="xs">
            <Text role="heading" variant="title">
              {t('bar.setUp.welcome')}
            </Text>
            <Text>{t('bar.setUp.lead')}</Text>
          </Stack>
          {!cramped && <Host pose="greeting" size={96} />}
        </Row>
        <Button
          kind="light"
          icon="add"
          label={t('bar.setUp.firstSake')}
          onPress={() => navigation.navigate('SakeEditor')}
        />
        <Button
          icon="document-text-outline"
          label={t('bar.setUp.import')}
          onPress={() => navigation.navigate('Import')}
        />
      </Card>
    </Stack>
  );
}
