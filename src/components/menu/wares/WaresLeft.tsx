import { LOW_SERVINGS } from '../../../../domain/menu/stockList';
import { useTranslation } from '../../../i18n';
import { useAppSelector } from '../../../store/hooks';
import { selectWaresLeft } from '../../../store/menu/wares';
import { Text } from '../../common';

/** Nothing for what the bar does not count. */
export function WaresLeft({ wareId }: { wareId: string }) {
  const { t } = useTranslation();
  const left = useAppSelector((state) => selectWaresLeft(state, wareId));
  if (left === Infinity) return null;
  return (
    <Text variant="caption" color={left > 0 && left <= LOW_SERVINGS ? 'warning' : 'dim'}>
      {left > 0 ? t('menu.wares.left', { left }) : t('common.soldOut')}
    </Text>
  );
}
