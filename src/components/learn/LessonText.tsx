import type { Figure, Lesson } from '../../../domain/learn/lessons/lesson';
import { Picture } from '../../assets/art/Picture';
import { useLocale } from '../../i18n';
import { Row, Section, Stack, Text } from '../common';
import { Gallery } from './figures/Gallery';
import { LabelFigure } from './figures/LabelFigure';
import { PolishingFigure } from './figures/PolishingFigure';
import { RegionsFigure } from './figures/RegionsFigure';
import { TemperatureFigure } from './figures/TemperatureFigure';

function FigureView({ figure }: { figure: Figure }) {
  switch (figure.kind) {
    case 'gallery':
    case 'steps':
      return <Gallery exhibits={figure.exhibits} numbered={figure.kind === 'steps'} />;
    case 'map':
      return <RegionsFigure {...figure} />;
    case 'label':
      return <LabelFigure {...figure} />;
    case 'temperatures':
      return <TemperatureFigure {...figure} />;
    case 'polishing':
      return <PolishingFigure />;
  }
}

export function LessonText({ lesson: { picture, title, summary, passages } }: { lesson: Lesson }) {
  const locale = useLocale();
  return (
    <>
      <Row gap="md">
        <Stack fill gap="xs">
          <Text role="heading" variant="hero">
            {title[locale]}
          </Text>
          <Text color="lavender">{summary[locale]}</Text>
        </Stack>
        <Picture name={picture} size={80} />
      </Row>
      {passages.map(({ heading, text, figure }) => (
        <Section key={heading.en} title={heading[locale]}>
          <Text variant="prose">{text[locale]}</Text>
          {figure && <FigureView figure={figure} />}
        </Section>
      ))}
    </>
  );
}
