import type { Flight } from '../../../../domain/menu/records';
import { poursLeft } from '../../../../domain/menu/wares';
import { useTranslation } from '../../../i18n';
import { selectBreweries, selectSakes } from '../../../store/catalogue';
import { useAppSelector } from '../../../store/hooks';
import { selectMenu } from '../../../store/menu/offers';
import { SakeNames } from '../../catalogue/SakeNames';
import { SakeOrigin } from '../../catalogue/SakeOrigin';
import { SakeThumbnail } from '../../catalogue/SakePicture';
import { Row, Stack, Text } from '../../common';
import { PourNumber } from './PourNumber';

/** The sakes of one of the bar's own sets, in pouring order. */
export function PourList({ flight }: { flight: Pick<Flight, 'sakeIds' | 'pourMl'> }) {
  const { t } = useTranslation();
  const menu = useAppSelector(selectMenu);
  const sakes = useAppSelector(selectSakes);
  const breweries = useAppSelector(selectBreweries);
  return flight.sakeIds
    .flatMap((sakeId) => sakes[sakeId] ?? [])
    .map((sake, index) => (
      <Row key={sake.id} accessible gap="md">
        <PourNumber index={index} />
        <SakeThumbnail sake={sake} size={56} />
        <Stack fill gap="xxs">
          <SakeNames sake={sake} />
          {poursLeft(menu, flight, sake.id) > 0 ? (
            <SakeOrigin sake={sake} brewery={breweries[sake.breweryId]} />
          ) : (
            <Text variant="small" color="warning">
              {t('menu.flight.unavailable')}
            </Text>
          )}
        </Stack>
      </Row>
    ));
}
