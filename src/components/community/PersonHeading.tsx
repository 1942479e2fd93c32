import { Row, Stack, Text } from '../common';
import { Monogram } from './Monogram';

export function PersonHeading({ name, line }: { name: string; line: string }) {
  return (
    <Row gap="lg">
      <Monogram name={name} size="large" />
      <Stack fill gap="xxs">
        <Text role="heading" variant="hero">
          {name}
        </Text>
        <Text color="dim">{line}</Text>
      </Stack>
    </Row>
  );
}
