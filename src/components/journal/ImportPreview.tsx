import type { EntryFields } from '../../../domain/journal/schemas';
import type { JournalPreview } from '../../../domain/journal/sheet/types';
import type { DateOrder } from '../../../domain/writtenDate';
import { useLocale, useTranslation } from '../../i18n';
import { formatDate, formatNumber, joinFacts } from '../../utils/format';
import { Card, ChipChoice, FactRow, Row, Section, Stack, Stars, Text } from '../common';

interface Props extends JournalPreview {
  dateOrder: DateOrder | null;
  onDateOrder: (order: DateOrder) => void;
}

/** What a file would add to the journal, and all that would be left out or altered. */
export function ImportPreview({ dateOrder, onDateOrder, ...preview }: Props) {
  const { toAdd, first, remarks, ignoredHeadings, dateQuestion } = preview;
  const { t, locale } = useTranslation();
  return (
    <>
      <Card gap="sm">
        <FactRow strong label={t('journal.import.toAdd')} value={formatNumber(toAdd)} />
        {(['alreadyHeld', 'notTasted'] as const).map(
          (count) =>
            preview[count] > 0 && (
              <FactRow
                key={count}
                label={t(`journal.import.${count}`)}
                value={formatNumber(preview[count])}
              />
            ),
        )}
      </Card>
      {dateQuestion && (
        <Section title={t('journal.import.whichDate', { written: dateQuestion.written })}>
          <ChipChoice
            options={dateQuestion.readings.map(({ order, date }) => ({
              value: order,
              label: formatDate(date, locale),
            }))}
            value={dateOrder}
            onChange={onDateOrder}
          />
        </Section>
      )}
      {remarks.length + ignoredHeadings.length > 0 && (
        <Section title={t('journal.import.check')}>
          {remarks.map(({ code, count, first: examples }) => (
            <Stack key={code} gap="xxs">
              <Text color="warning">
                {t(`journal.import.remarks.${code}`, { rows: formatNumber(count) })}
              </Text>
              {examples.map(({ row, value }, index) => (
                <Text key={index} variant="small">
                  {t('journal.import.row', { row, value })}
                </Text>
              ))}
            </Stack>
          ))}
          {ignoredHeadings.length > 0 && (
            <Text color="warning">
              {t('journal.import.ignored', { headings: joinFacts(...ignoredHeadings) })}
            </Text>
          )}
        </Section>
      )}
      {first.length > 0 && (
        <Section title={t('journal.import.entries')}>
          {first.map((entry, index) => (
            <PreviewedEntry key={index} {...entry} />
          ))}
          {toAdd > first.length && (
            <Text color="dim">{t('journal.import.more', { rows: formatNumber(toAdd - first.length) })}</Text>
          )}
        </Section>
      )}
    </>
  );
}

function PreviewedEntry({ name, brewery, place, date, stars, note }: EntryFields) {
  const locale = useLocale();
  const facts = joinFacts(date && formatDate(date, locale), brewery, place);
  return (
    <Row gap="md">
      <Stack fill>
        <Text variant="strong">{name}</Text>
        {facts ? <Text variant="small">{facts}</Text> : null}
        {note ? (
          <Text variant="small" color="lavender" numberOfLines={2}>
            {note}
          </Text>
        ) : null}
      </Stack>
      {stars && <Stars stars={stars} />}
    </Row>
  );
}
