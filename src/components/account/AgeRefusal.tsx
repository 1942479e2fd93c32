import { useTranslation } from 'react-i18next';
import { Button, Screen } from '../common';
import { Interlude } from './Interlude';

export function AgeRefusal({ onLeave, onCorrect }: { onLeave: () => void; onCorrect: () => void }) {
  const { t } = useTranslation();
  const footer = (
    <>
      <Button size="large" label={t('account.tooYoung.leave')} onPress={onLeave} />
      <Button kind="plain" size="small" label={t('account.tooYoung.correct')} onPress={onCorrect} />
    </>
  );
  return (
    <Screen scroll color="deepPage" padding="xxl" footer={footer}>
      <Interlude pose="sorry" title={t('account.refusals.under_age')} line={t('account.tooYoung.line')} />
    </Screen>
  );
}
