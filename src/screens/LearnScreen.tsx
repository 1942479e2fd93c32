import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TERM_IDS } from '../../domain/learn/glossary';
import { LESSONS } from '../../domain/learn/lessons';
import { LinkCard, ProgressBar, Row, Screen, Stack, TabTitle, Text } from '../components/common';
import { CourseHero } from '../components/learn/CourseHero';
import { LessonRow } from '../components/learn/LessonRow';
import { FinderLink } from '../components/taste/FinderLink';
import { useAppSelector } from '../store/hooks';
import { selectFinishedLessons } from '../store/learn';
import { space } from '../theme';
import type { TabProps } from '../types/routes';

export default function LearnScreen({ navigation }: TabProps<'Learn'>) {
  const { t } = useTranslation();
  const finished = useAppSelector(selectFinishedLessons);
  const progress = { done: LESSONS.filter(({ id }) => finished.includes(id)).length, total: LESSONS.length };
  return (
    <Screen scroll header={<TabTitle title={t('common.tabs.Learn')} />}>
      <Stack gap="md" style={styles.links}>
        <CourseHero />
        <FinderLink />
        <LinkCard
          icon="language"
          title={t('learn.glossary.title')}
          line={t('learn.glossary.line', { total: TERM_IDS.length })}
          onPress={() => navigation.navigate('Glossary')}
        />
        <LinkCard
          icon="people"
          title={t('community.title')}
          line={t('learn.course.communityLine')}
          onPress={() => navigation.navigate('CommunityFeed')}
        />
      </Stack>
      <Stack gap="lg" padding="xl">
        <Stack gap="sm">
          <Row wrap justify="space-between">
            <Text role="heading" variant="heading">
              {t('learn.course.title')}
            </Text>
            <Text variant="small">{t('learn.course.progress', progress)}</Text>
          </Row>
          <ProgressBar label={t('learn.course.title')} {...progress} />
        </Stack>
        {LESSONS.map((lesson) => (
          <LessonRow
            key={lesson.id}
            lesson={lesson}
            finished={finished.includes(lesson.id)}
            onPress={() => navigation.navigate('Lesson', { lessonId: lesson.id })}
          />
        ))}
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  links: { paddingHorizontal: space.xl, paddingBottom: space.xs },
});
