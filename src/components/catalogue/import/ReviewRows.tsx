import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { PreviewedSake } from '../../../../domain/catalogue/import/types';
import type { Remark } from '../../../../domain/catalogue/sheet/types';
import { localised } from '../../../../domain/language';
import { useLocale } from '../../../i18n';
import { colors, space } from '../../../theme';
import { remarkPlace, remarkText } from '../../../utils/importRemarks';
import { Row, Stack, Text } from '../../common';
import { describeParts } from './describeParts';

function Fact({ label, children }: { label: string; children: ReactNode }) {
  return (
    <Text variant="small">
      {label}{' '}
      <Text variant="small" color="heading">
        {children}
      </Text>
    </Text>
  );
}

/** All that was read for a new sake, or what changes in one that the bar has. */
export function PreviewedSakeRow({ sake }: { sake: PreviewedSake }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const name = localised(sake, 'name', locale);
  const after = describeParts(sake.after, t, locale);
  const before = sake.before && describeParts(sake.before, t, locale);
  const labels = [...new Set([...after.keys(), ...(before?.keys() ?? [])])];
  const none = t('catalogue.none');
  return (
    <Stack gap="xs" style={styles.row}>
      <Row gap="sm" align="baseline">
        <Text variant="strong" fill>
          {name}
        </Text>
        <Text variant="caption">{t('catalogue.import.row', { row: sake.row })}</Text>
      </Row>
      {before ? (
        labels.map((label) => (
          <Fact key={label} label={`${label}: ${before.get(label) ?? none} →`}>
            {after.get(label) ?? none}
          </Fact>
        ))
      ) : (
        <Row wrap style={styles.facts}>
          {[...after].map(
            ([label, value]) =>
              value !== name && (
                <Fact key={label} label={label}>
                  {value}
                </Fact>
              ),
          )}
        </Row>
      )}
    </Stack>
  );
}

export function RemarkRow({ remark, color }: { remark: Remark; color: 'warning' | 'info' }) {
  const { t } = useTranslation();
  return (
    <Stack accessible gap="xs" style={styles.row}>
      <Text variant="label" color={color}>
        {remarkPlace(t, remark)}
      </Text>
      <Text>{remarkText(t, remark)}</Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: {
    marginHorizontal: space.xl,
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
  },
  facts: { columnGap: space.md, rowGap: space.xxs },
});
