import { useTranslation } from 'react-i18next';
import type { Color } from '../../../theme';
import { Icon, Row, Text } from '../../common';

const COLORS = {
  live: 'success',
  polling: 'warning',
  waiting: 'warning',
  down: 'dangerText',
} satisfies Record<string, Color>;

export function LiveIndicator({ link }: { link: keyof typeof COLORS }) {
  const { t } = useTranslation();
  return (
    <Row accessible aria-live="polite" gap="xs">
      <Icon name="ellipse" size={10} color={COLORS[link]} />
      <Text variant="small" color={link === 'live' ? 'dim' : COLORS[link]}>
        {t(`orders.board.link.${link}`)}
      </Text>
    </Row>
  );
}
