import { useNavigation } from '@react-navigation/native';
import { namesOf } from '../../../domain/catalogue/names';
import type { Sake } from '../../../domain/catalogue/records';
import { useTranslation } from '../../i18n';
import { selectRole } from '../../store/account/session';
import { useAppSelector } from '../../store/hooks';
import { selectHistory } from '../../store/journal/history';
import { formatDate, joinFacts } from '../../utils/format';
import { Button, Card, Text } from '../common';
import { describeRow } from './rowText';

const SHOWN = 3;

/** When the guest has had a sake, and the way to record a glass that they did not order themselves. */
export function OwnTastings({ sake }: { sake: Sake }) {
  const { t, locale } = useTranslation();
  const navigation = useNavigation();
  const rows = useAppSelector((state) => selectHistory(state, 'all')).filter(
    (row) => row.sake.id === sake.id && row.type !== 'rated',
  );
  if (useAppSelector(selectRole) === null) return null;

  const add = (
    <Button
      kind={rows.length > 0 ? 'plain' : 'secondary'}
      size="small"
      icon="add"
      label={t(rows.length > 0 ? 'journal.tastings.again' : 'journal.tastings.add')}
      onPress={() => navigation.navigate('OwnEntry', { sakeId: sake.id })}
    />
  );
  if (rows.length === 0) return add;
  return (
    <Card color="tile" padding="md" gap="xs">
      <Text variant="label">{t('journal.tastings.had', { count: rows.length })}</Text>
      {rows.slice(0, SHOWN).map((row) => (
        <Text key={row.id} variant="small" color="body" numberOfLines={1}>
          {joinFacts(row.businessDay && formatDate(row.businessDay, locale), describeRow(row, t))}
        </Text>
      ))}
      {rows.length > SHOWN && (
        <Button
          kind="plain"
          size="small"
          label={t('journal.tastings.all')}
          onPress={() => navigation.navigate('History', { search: namesOf(sake, locale).primary })}
        />
      )}
      {add}
    </Card>
  );
}
