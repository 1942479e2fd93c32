import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../../store/hooks';
import { selectBoardLink } from '../../../store/orders/board';
import type { Color } from '../../../theme';
import { Icon, Row, Text } from '../../common';

const LINK_COLORS = {
  live: 'success',
  polling: 'warning',
  waiting: 'warning',
  down: 'dangerText',
} satisfies Record<string, Color>;

export function LiveIndicator() {
  const { t } = useTranslation();
  const link = useAppSelector(selectBoardLink);
  return (
    <Row accessible aria-live="polite" gap="xs">
      <Icon name="ellipse" size={10} color={LINK_COLORS[link]} />
      <Text variant="small" color={link === 'live' ? 'dim' : LINK_COLORS[link]}>
        {t(`orders.board.link.${link}`)}
      </Text>
    </Row>
  );
}
