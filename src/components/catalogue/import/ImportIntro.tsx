import { useTranslation } from 'react-i18next';
import { SHEET_LIMITS } from '../../../../domain/catalogue/sheet/types';
import { Host } from '../../../assets/art/Host';
import { formatNumber } from '../../../utils/format';
import { Card, Question, Stack } from '../../common';
import { Point } from './Point';

export function ImportIntro() {
  const { t } = useTranslation();
  const limits = { mb: SHEET_LIMITS.fileMb, rows: formatNumber(SHEET_LIMITS.rows) };
  return (
    <Stack gap="xl">
      <Stack align="center">
        <Host pose="writing" size={170} />
      </Stack>
      <Question title={t('catalogue.import.intro.title')} hint={t('catalogue.import.intro.limits', limits)} />
      <Card gap="lg">
        <Point icon="grid-outline" text={t('catalogue.import.intro.shape')} />
        <Point icon="eye-outline" text={t('catalogue.import.intro.preview')} />
        <Point icon="repeat-outline" text={t('catalogue.import.intro.again')} />
      </Card>
    </Stack>
  );
}
