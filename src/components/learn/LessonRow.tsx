import { useTranslation } from 'react-i18next';
import { numberOf } from '../../../domain/learn/lessons';
import type { Lesson } from '../../../domain/learn/lessons/lesson';
import { Picture } from '../../assets/art/Picture';
import { useLocale } from '../../i18n';
import { joinFacts } from '../../utils/format';
import { Card, Icon, Row, Stack, Tappable, Text } from '../common';

interface Props {
  lesson: Lesson;
  finished: boolean;
  onPress: () => void;
}

export function LessonRow({ lesson, finished, onPress }: Props) {
  const { t } = useTranslation();
  const locale = useLocale();
  return (
    <Tappable onPress={onPress}>
      <Row gap="md">
        <Card padding="sm">
          <Picture name={lesson.picture} size={56} />
        </Card>
        <Stack fill>
          <Text variant="tag" color={finished ? 'success' : 'accentText'}>
            {joinFacts(
              t('learn.lesson.number', { number: numberOf(lesson) }),
              t(finished ? 'learn.course.finished' : 'learn.lesson.length'),
            )}
          </Text>
          <Text variant="strong">{lesson.title[locale]}</Text>
          <Text variant="small">{lesson.summary[locale]}</Text>
        </Stack>
        <Icon name={finished ? 'checkmark-circle' : 'chevron-forward'} color={finished ? 'success' : 'dim'} />
      </Row>
    </Tappable>
  );
}
