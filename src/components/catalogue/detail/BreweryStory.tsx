import { useTranslation } from 'react-i18next';
import { namesOf } from '../../../../domain/catalogue/names';
import { PLACES, REGION_NAMES } from '../../../../domain/catalogue/places';
import type { Brewery } from '../../../../domain/catalogue/records';
import { localised } from '../../../../domain/language';
import { useLocale } from '../../../i18n';
import { joinFacts } from '../../../utils/format';
import { Stack, Text } from '../../common';
import { FactTags } from './FactTags';

export function BreweryStory({ brewery }: { brewery: Brewery }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const { primary, secondary } = namesOf(brewery, locale);
  const history = localised(brewery, 'history', locale);
  const place = brewery.prefecture && PLACES[brewery.prefecture];
  // Hokkaido is both a prefecture and a region.
  const origin = new Set(
    place && [place, REGION_NAMES[place.region]].map((area) => localised(area, 'name', locale)),
  );
  const founded = brewery.founded === null ? '' : t('catalogue.brewery.founded', { year: brewery.founded });
  return (
    <Stack gap="md">
      <Stack>
        <Text role="heading" variant="title">
          {primary}
        </Text>
        {secondary ? <Text color="dim">{secondary}</Text> : null}
      </Stack>
      <FactTags facts={[joinFacts(...origin), founded].filter(Boolean).map((label) => ({ label }))} />
      <Text variant="prose" color={history ? 'body' : 'dim'}>
        {history || t('catalogue.brewery.noHistory')}
      </Text>
    </Stack>
  );
}
