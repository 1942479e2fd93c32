import { Row, Section, Stack, Text } from '../common';

interface Props {
  lead: string;
  sections: readonly { title: string; points: readonly string[] }[];
}

/** The text of a policy: an opening paragraph, then headed lists. */
export function Clauses({ lead, sections }: Props) {
  return (
    <Stack gap="section">
      <Text variant="prose" color="heading">
        {lead}
      </Text>
      {sections.map(({ title, points }) => (
        <Section key={title} title={title}>
          <Stack role="list" gap="md">
            {points.map((point) => (
              <Row key={point} role="listitem" align="flex-start" gap="sm">
                <Text aria-hidden variant="prose" color="accentText">
                  ・
                </Text>
                <Text variant="prose" fill>
                  {point}
                </Text>
              </Row>
            ))}
          </Stack>
        </Section>
      ))}
    </Stack>
  );
}
