import { useController, useFieldArray, useFormState, useWatch, type Control } from 'react-hook-form';
import { USUAL_SIZES, type SakeForm } from '../../../../domain/catalogue/forms';
import { hasRepeats } from '../../../../domain/lists';
import { MAX_SERVING_SIZES, priceJpy } from '../../../../domain/menu/offers';
import type { Offer } from '../../../../domain/menu/records';
import { newId } from '../../../device/ids';
import { useTranslation } from '../../../i18n';
import { problemText } from '../../../i18n/messages';
import { useAppSelector } from '../../../store/hooks';
import { selectPricing, useShownPrice } from '../../../store/menu/offers';
import { formatYen } from '../../../utils/format';
import {
  Button,
  Callout,
  Card,
  FormNumberField,
  IconButton,
  Row,
  Section,
  Stack,
  Text,
  Toggle,
} from '../../common';

/** Tax on a multiple of this is whole yen. */
const PRICE_STEP = 10;

interface Props {
  control: Control<SakeForm>;
  /** Live, so the stock shown follows sales while the editor is open. */
  offer: Offer | undefined;
}

function PriceSteps({ price, onChoose }: { price: number; onChoose: (price: number) => void }) {
  const { t } = useTranslation();
  const shown = useShownPrice();
  const below = price - (price % PRICE_STEP);
  if (below === price) return null;
  return (
    <Stack gap="sm">
      <Text variant="caption">{t('catalogue.servings.stepHint')}</Text>
      <Row wrap gap="sm">
        {[below, below + PRICE_STEP].filter(Boolean).map((step) => (
          <Button
            kind="secondary"
            size="small"
            key={step}
            label={`${formatYen(step)} → ${formatYen(shown(step))}`}
            onPress={() => onChoose(step)}
          />
        ))}
      </Row>
    </Stack>
  );
}

function ServingCard({ control, offer, index, onRemove }: Props & { index: number; onRemove: () => void }) {
  const { t } = useTranslation();
  const shown = useShownPrice();
  const [id, servingMl, countedMl] = useWatch({
    control,
    name: [`servings.${index}.id`, `servings.${index}.servingMl`, `servings.${index}.countedMl`],
  });
  const { field } = useController({ control, name: `servings.${index}.priceJpy` });
  const { pricesIncludeTax } = useAppSelector(selectPricing);
  // A price that includes tax is what guests see, and needs neither a preview nor rounding.
  const price = !pricesIncludeTax && priceJpy().isValidSync(field.value) ? field.value : null;
  const stored = offer?.items.find((item) => item.id === id && item.servingMl === servingMl);
  const sharesBottle = typeof offer?.stockMl === 'number';

  return (
    <Card color="stage" gap="md">
      <Row gap="md" align="flex-start">
        <FormNumberField
          control={control}
          name={`servings.${index}.servingMl`}
          label={t('catalogue.fields.servingMl')}
          suffix="ml"
          inputMode="numeric"
          fill
        />
        <FormNumberField
          control={control}
          name={`servings.${index}.priceJpy`}
          label={t(pricesIncludeTax ? 'menu.pricing.priceWithTax' : 'catalogue.servings.price')}
          prefix="¥"
          inputMode="numeric"
          fill
        />
      </Row>
      <Row gap="sm">
        <Stack fill>
          {price !== null && (
            <Text variant="strong" color="accentText">
              {t('catalogue.servings.guestsSee', { price: formatYen(shown(price)) })}
            </Text>
          )}
          {stored && (
            <Text variant="caption">{t('catalogue.servings.left', { left: stored.stockServings })}</Text>
          )}
        </Stack>
        <IconButton
          icon="trash-outline"
          size={20}
          color="dim"
          label={t('catalogue.servings.remove')}
          onPress={onRemove}
        />
      </Row>
      {price !== null && <PriceSteps price={price} onChoose={field.onChange} />}
      {!stored && !sharesBottle && (
        <FormNumberField
          control={control}
          name={`servings.${index}.openingStock`}
          label={t('catalogue.servings.openingStock')}
          suffix={t('catalogue.servings.unit')}
          hint={countedMl ? t('catalogue.servings.resized', { ml: countedMl }) : undefined}
          placeholder={countedMl ? undefined : '0'}
          inputMode="numeric"
        />
      )}
    </Card>
  );
}

export function ServingsSection({ control, offer, archived }: Props & { archived: boolean }) {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: 'servings' });
  const { field: onMenu } = useController({ control, name: 'onMenu' });
  const { errors } = useFormState({ control, name: 'servings' });
  const sizes = useWatch({ control, name: 'servings' }).map(({ servingMl }) => servingMl);
  const isOnMenu = offer?.onMenu ?? false;
  const repeats = hasRepeats(sizes);
  const error = problemText(t, errors.servings?.root?.message ?? errors.servings?.message);

  const add = (servingMl: number | null) =>
    append(
      { id: newId(), servingMl, priceJpy: null, countedMl: null, openingStock: null },
      { focusName: `servings.${fields.length}.${servingMl ? 'priceJpy' : 'servingMl'}` },
    );

  return (
    <Section title={t('catalogue.servings.title')}>
      {fields.length === 0 && <Text color="dim">{t('catalogue.servings.none')}</Text>}
      {fields.map(({ id }, index) => (
        <ServingCard key={id} control={control} offer={offer} index={index} onRemove={() => remove(index)} />
      ))}
      {repeats && error ? <Callout tone="danger" text={error} /> : null}
      {fields.length < MAX_SERVING_SIZES && (
        <Row wrap gap="sm">
          {[...USUAL_SIZES.filter((ml) => !sizes.includes(ml)), null].map((ml) => {
            const size = ml ? t('common.ml', { ml }) : t('catalogue.servings.other');
            return (
              <Button
                kind="secondary"
                size="small"
                key={size}
                label={size}
                aria-label={t('catalogue.servings.add', { size })}
                icon="add"
                onPress={() => add(ml)}
              />
            );
          })}
        </Row>
      )}
      {fields.length > 0 && !archived && (
        <Row gap="md">
          <Text variant="lead" aria-hidden fill>
            {t('catalogue.fields.onMenu')}
          </Text>
          <Toggle
            label={t('catalogue.fields.onMenu')}
            value={onMenu.value ?? isOnMenu}
            onChange={(wanted) => onMenu.onChange(wanted === isOnMenu ? null : wanted)}
          />
        </Row>
      )}
    </Section>
  );
}
