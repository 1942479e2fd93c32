import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PLACES, PREFECTURES } from '../../../domain/catalogue/places';
import type { Sake } from '../../../domain/catalogue/records';
import { localised } from '../../../domain/language';
import type { Explored } from '../../../domain/taste/explored';
import { useLocale } from '../../i18n';
import { space } from '../../theme';
import { Card, Pill, Row, Text } from '../common';
import { PrefectureMap } from './PrefectureMap';
import { prefecturesText } from './tasteWords';

interface Props {
  explored: Explored;
  onOpen: (name: string, sakes: Sake[]) => void;
}

export function PrefectureCard({ explored, onOpen }: Props) {
  const { t } = useTranslation();
  const locale = useLocale();
  const visited = PREFECTURES.filter((prefecture) => explored.prefectures[prefecture]);
  return (
    <Card color="stage" gap="sm">
      <Text variant="strong" color="lavender">
        {prefecturesText(t, explored)}
      </Text>
      <PrefectureMap lit={visited} />
      <Row wrap style={styles.pills}>
        {visited.map((prefecture) => {
          const name = localised(PLACES[prefecture], 'name', locale);
          const sakes = explored.prefectures[prefecture] ?? [];
          return (
            <Pill key={prefecture} label={`${name} ${sakes.length}`} onPress={() => onOpen(name, sakes)} />
          );
        })}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  pills: { columnGap: space.sm },
});
