import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { TERM_IDS } from '../../domain/learn/glossary';
import { LESSONS, nextLesson, numberOf } from '../../domain/learn/lessons';
import type { Lesson } from '../../domain/learn/lessons/lesson';
import { Picture } from '../assets/art/Picture';
import {
  Card,
  Hero,
  Icon,
  LinkCard,
  ProgressBar,
  Row,
  Screen,
  Stack,
  TabTitle,
  Tappable,
  Text,
} from '../components/common';
import { FinderLink } from '../components/taste/FinderLink';
import { useTranslation } from '../i18n';
import { useAppSelector } from '../store/hooks';
import { selectFinishedLessons } from '../store/learn';
import { space } from '../theme';
import type { TabProps } from '../types/routes';
import { joinFacts } from '../utils/format';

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
          <LessonRow key={lesson.id} lesson={lesson} finished={finished.includes(lesson.id)} />
        ))}
      </Stack>
    </Screen>
  );
}

/** Leads to the next lesson, and after the last to the taste finder. */
function CourseHero() {
  const { t, locale } = useTranslation();
  const navigation = useNavigation();
  const finished = useAppSelector(selectFinishedLessons);
  const lesson = nextLesson(finished);
  return lesson ? (
    <Hero
      pose="teaching"
      title={lesson.title[locale]}
      line={lesson.summary[locale]}
      action={t(finished.length === 0 ? 'learn.course.start' : 'learn.course.resume')}
      onPress={() => navigation.navigate('Lesson', { lessonId: lesson.id })}
    />
  ) : (
    <Hero
      pose="toasting"
      title={t('learn.course.complete')}
      line={t('learn.course.completeLine')}
      action={t('taste.finder.title')}
      onPress={() => navigation.navigate('TasteFinder')}
    />
  );
}

function LessonRow({ lesson, finished }: { lesson: Lesson; finished: boolean }) {
  const { t, locale } = useTranslation();
  const navigation = useNavigation();
  return (
    <Tappable onPress={() => navigation.navigate('Lesson', { lessonId: lesson.id })}>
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

const styles = StyleSheet.create({
  links: { paddingHorizontal: space.xl, paddingBottom: space.xs },
});
