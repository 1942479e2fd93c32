import { Stack } from './Stack';
import { Text } from './Text';

export function Question({ title, hint }: { title: string; hint: string }) {
  return (
    <Stack gap="sm">
      <Text role="heading" variant="question">
        {title}
      </Text>
      <Text color="dim">{hint}</Text>
    </Stack>
  );
}
