import { StyleSheet, type ViewStyle } from 'react-native';
import type { Cluster } from '../../../domain/taste/explored';
import type { Spot } from '../../../domain/taste/flavourMap';
import { useTranslation } from '../../i18n';
import { colors, radius, space } from '../../theme';
import { joinFacts } from '../../utils/format';
import { Row, Stack, Tappable, Text } from '../common';

interface Props {
  clusters: readonly Cluster[];
  taste: Spot | undefined;
  isEnjoyed: (cluster: Cluster) => boolean;
  onOpen: (cluster: Cluster) => void;
}

/** One step on the map, as a percentage of its side. */
const STEP = 20;

/** A square so many steps wide, centred on a spot. Dry is to the right, and rich at the top. */
const around = ({ sweetDry, lightRich }: Spot, steps: number): ViewStyle => ({
  position: 'absolute',
  left: `${STEP * (sweetDry - 0.5 - steps / 2)}%`,
  bottom: `${STEP * (lightRich - 0.5 - steps / 2)}%`,
  width: `${STEP * steps}%`,
  height: `${STEP * steps}%`,
});

export function FlavourMap({ clusters, taste, isEnjoyed, onOpen }: Props) {
  const { t } = useTranslation();
  const corners = (body: 'rich' | 'light') => (
    <Row justify="space-between" gap="sm">
      <Text variant="caption" color="body">
        {t(`taste.leanings.sweet.${body}`)}
      </Text>
      <Text variant="caption" color="body" align="right">
        {t(`taste.leanings.dry.${body}`)}
      </Text>
    </Row>
  );
  return (
    <Stack gap="sm" style={styles.figure}>
      {corners('rich')}
      <Stack style={styles.map}>
        <Stack style={[styles.axis, styles.across]} />
        <Stack style={[styles.axis, styles.down]} />
        {taste && <Stack style={[around(taste, 1.6), styles.round, marks.taste]} />}
        {clusters.map((cluster) => (
          <Bubble
            key={`${cluster.spot.sweetDry}/${cluster.spot.lightRich}`}
            cluster={cluster}
            mark={isEnjoyed(cluster) ? 'enjoyed' : 'tried'}
            onPress={() => onOpen(cluster)}
          />
        ))}
      </Stack>
      {corners('light')}
      <Row aria-hidden wrap gap="md" justify="center" padding="xs">
        {(['enjoyed', 'tried', 'taste'] as const).map((mark) => (
          <Row key={mark} gap="xs">
            <Stack style={[styles.swatch, styles.round, marks[mark]]} />
            <Text variant="caption">{t(`taste.mine.legend.${mark}`)}</Text>
          </Row>
        ))}
      </Row>
    </Stack>
  );
}

function Bubble({
  cluster: { spot, sakes },
  mark,
  onPress,
}: {
  cluster: Cluster;
  mark: 'enjoyed' | 'tried';
  onPress: () => void;
}) {
  const { t } = useTranslation();
  const size = Math.min(48, 20 + 10 * Math.sqrt(sakes.length));
  const label = joinFacts(
    t('common.sakes', { count: sakes.length }),
    t('taste.mine.cluster', { ...spot }),
    t(`taste.mine.legend.${mark}`),
  );
  return (
    <Tappable aria-label={label} onPress={onPress} style={[around(spot, 1), styles.round]}>
      <Stack style={[styles.round, marks[mark], { width: size, height: size }]}>
        <Text variant="label" color="ink" allowFontScaling={false}>
          {sakes.length}
        </Text>
      </Stack>
    </Tappable>
  );
}

const marks = StyleSheet.create({
  enjoyed: { backgroundColor: colors.gold, borderWidth: 2, borderColor: colors.paper },
  tried: { backgroundColor: colors.slate },
  taste: { backgroundColor: colors.plum, borderWidth: 1.5, borderColor: colors.accentText },
});

const styles = StyleSheet.create({
  figure: { width: '100%', maxWidth: 380, alignSelf: 'center' },
  map: {
    width: '100%',
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.page,
  },
  axis: { position: 'absolute', backgroundColor: colors.strongRule },
  across: { top: '50%', width: '100%', height: 1 },
  down: { left: '50%', height: '100%', width: 1 },
  round: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  swatch: { width: space.md, height: space.md },
});
