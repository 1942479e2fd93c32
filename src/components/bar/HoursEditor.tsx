import { useWatch, type UseFormReturn } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import type { BarSettings, OpeningHours } from '../../../domain/bar/records';
import { useTranslation } from '../../i18n';
import { space } from '../../theme';
import { Button, FormField, Row, Rule, Stack, Text, Toggle } from '../common';

const WEEKDAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'] as const;
const MONDAY_FIRST = [1, 2, 3, 4, 5, 6, 0] as const;
const USUAL_HOURS: OpeningHours = { opens: '18:00', closes: '23:00' };

export function HoursEditor({ form: { control, setValue } }: { form: UseFormReturn<BarSettings> }) {
  const { t } = useTranslation();
  const week = useWatch({ control, name: 'weeklyHours' });
  const [leadDay, ...otherDays] = MONDAY_FIRST.filter((day) => week[day]);
  const lead = (leadDay !== undefined && week[leadDay]) || USUAL_HOURS;
  const differing = otherDays.filter(
    (day) => week[day]?.opens !== lead.opens || week[day].closes !== lead.closes,
  );
  const setHours = (day: number, hours: OpeningHours | null) =>
    setValue(`weeklyHours.${day}`, hours && { ...hours }, { shouldDirty: true, shouldValidate: true });

  return (
    <Stack gap="sm">
      {MONDAY_FIRST.map((day) => {
        const name = t(`bar.settings.weekdays.${WEEKDAYS[day]}`);
        return (
          <Stack key={day} role="group" aria-label={name} gap="sm">
            <Row gap="md">
              <Text variant="lead" fill>
                {name}
              </Text>
              {!week[day] && <Text color="dim">{t('bar.settings.dayOff')}</Text>}
              <Toggle
                label={name}
                value={Boolean(week[day])}
                onChange={(open) => setHours(day, open ? lead : null)}
              />
            </Row>
            {week[day] && (
              <Row gap="md" align="flex-start" style={styles.times}>
                {(['opens', 'closes'] as const).map((edge) => (
                  <FormField
                    key={edge}
                    fill
                    control={control}
                    name={`weeklyHours.${day}.${edge}`}
                    label={t(`bar.settings.${edge}`)}
                    inputMode="numeric"
                    selectTextOnFocus
                  />
                ))}
              </Row>
            )}
            <Rule />
          </Stack>
        );
      })}
      {leadDay !== undefined && differing.length > 0 && (
        <Button
          kind="plain"
          size="small"
          icon="copy-outline"
          label={t('bar.settings.copyHours', { day: t(`bar.settings.weekdays.${WEEKDAYS[leadDay]}`) })}
          onPress={() => differing.forEach((day) => setHours(day, lead))}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  times: { paddingBottom: space.sm },
});
