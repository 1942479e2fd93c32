import type { BreweryFields, SakeFields } from '../../../domain/catalogue/fields';
import { namesOf } from '../../../domain/catalogue/names';
import { PLACES } from '../../../domain/catalogue/places';
import type { Sake } from '../../../domain/catalogue/records';
import { DESIGNATION_TERMS } from '../../../domain/catalogue/vocabulary';
import { localised, type Locale } from '../../../domain/language';
import { useLocale } from '../../i18n';
import { selectBreweryOf } from '../../store/catalogue';
import { useAppSelector } from '../../store/hooks';
import { joinFacts } from '../../utils/format';
import { Text } from '../common';

/** What tells a sake from others of its name. */
export const sakeFacts = (
  { designation, polishingRatio }: Pick<SakeFields, 'designation' | 'polishingRatio'>,
  brewery: Pick<BreweryFields, 'nameJa' | 'nameEn' | 'reading' | 'prefecture'> | undefined,
  locale: Locale,
): string =>
  joinFacts(
    designation && localised(DESIGNATION_TERMS[designation], 'name', locale),
    polishingRatio !== null && `${polishingRatio}%`,
    brewery && namesOf(brewery, locale).primary,
    brewery?.prefecture && localised(PLACES[brewery.prefecture], 'name', locale),
  );

export function SakeFacts({ sake }: { sake: Sake }) {
  const brewery = useAppSelector((state) => selectBreweryOf(state, sake.id));
  return <Text variant="caption">{sakeFacts(sake, brewery, useLocale())}</Text>;
}
