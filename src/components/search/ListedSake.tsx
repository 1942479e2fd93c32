import { memo, type ReactNode } from 'react';
import { isInStock } from '../../../domain/menu/servings';
import { useTranslation } from '../../i18n';
import { selectBreweryOf, selectSake } from '../../store/catalogue';
import { useAppSelector } from '../../store/hooks';
import { selectScore } from '../../store/journal/ratings';
import { selectMenuOffer } from '../../store/menu/offers';
import { SakeRow } from '../catalogue/SakeRow';
import { AverageScore, Stack, Text } from '../common';

interface Props {
  sakeId: string;
  action?: ReactNode;
  onOpen: (sakeId: string) => void;
}

/** A catalogue row with the sake's average, marked if it is on tonight's menu or no longer stocked. */
export const ListedSake = memo(function ListedSake({ sakeId, action, onOpen }: Props) {
  const { t } = useTranslation();
  const sake = useAppSelector((state) => selectSake(state, sakeId));
  const brewery = useAppSelector((state) => selectBreweryOf(state, sakeId));
  const score = useAppSelector((state) => selectScore(state, sakeId));
  const inStock = useAppSelector((state) => selectMenuOffer(state, sakeId)?.items.some(isInStock));
  if (!sake) return null;
  return (
    <SakeRow
      sake={sake}
      brewery={brewery}
      action={action}
      onPress={() => onOpen(sakeId)}
      aside={
        <Stack align="flex-end" gap="xs">
          <AverageScore score={score} />
          {sake.archived && (
            <Text variant="tag" color="dim">
              {t('catalogue.detail.archived')}
            </Text>
          )}
          {inStock !== undefined && (
            <Text variant="tag" color={inStock ? 'success' : 'dim'}>
              {t(inStock ? 'search.onMenu' : 'common.soldOut')}
            </Text>
          )}
        </Stack>
      }
    />
  );
});
