import { useController, type Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import type { BarSettings } from '../../../domain/bar/records';
import { without } from '../../../domain/lists';
import { useTranslation } from '../../i18n';
import { problemText } from '../../i18n/messages';
import { space } from '../../theme';
import { Button, Field, Pill, Row, Stack, Text } from '../common';

interface Props {
  control: Control<BarSettings>;
  typed: string;
  onType: (text: string) => void;
  onAdd: () => void;
}

export function SeatsEditor({ control, typed, onType, onAdd }: Props) {
  const { t } = useTranslation();
  const { field, formState } = useController({ control, name: 'seats' });
  const errors = formState.errors.seats;
  const problem = problemText(t, (errors?.find?.(Boolean) ?? errors)?.message);
  return (
    <Stack gap="sm">
      {field.value.length === 0 && <Text variant="small">{t('bar.settings.noSeats')}</Text>}
      <Row wrap style={styles.seats}>
        {field.value.map((seat) => (
          <Pill
            key={seat}
            label={seat}
            aria-label={t('bar.settings.removeSeat', { seat })}
            trailingIcon="close"
            onPress={() => field.onChange(without(field.value, seat))}
          />
        ))}
      </Row>
      <Row gap="sm" align="flex-end">
        <Field
          fill
          label={t('bar.settings.newSeat')}
          value={typed}
          onChangeText={onType}
          onSubmitEditing={onAdd}
          submitBehavior="submit"
        />
        <Button kind="secondary" label={t('common.add')} disabled={!typed.trim()} onPress={onAdd} />
      </Row>
      <Text variant="caption" role={problem ? 'alert' : undefined} color={problem ? 'dangerText' : 'dim'}>
        {problem ?? t('bar.settings.newSeatHint')}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  seats: { columnGap: space.sm },
});
