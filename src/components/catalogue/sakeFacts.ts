import type { BreweryFields, SakeFields } from '../../../domain/catalogue/fields';
import { namesOf } from '../../../domain/catalogue/names';
import { PLACES } from '../../../domain/catalogue/places';
import { DESIGNATION_TERMS } from '../../../domain/catalogue/vocabulary';
import { localised, type Locale } from '../../../domain/language';
import { joinFacts } from '../../utils/format';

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
