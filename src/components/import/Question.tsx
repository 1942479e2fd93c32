import { Stack, Text } from '../common';

export function Question({ title, hint }: { title: string; hint: string }) {
  return (
    <Stack gap="xs">
      <Text role="heading" variant="question">
        {title}
      </Text>
      <Text color="dim">{hint}</Text>
    </Stack>
  );
}
