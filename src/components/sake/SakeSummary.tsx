import { namesOf } from '../../../domain/catalogue/names';
import type { Sake } from '../../../domain/catalogue/records';
import { useLocale } from '../../i18n';
import { Row, Stack, Text } from '../common';
import { SakeThumbnail } from './SakePicture';

/** Says which sake a form, a sheet or a review is about. */
export function SakeSummary({ sake, size = 56 }: { sake: Sake; size?: number }) {
  const { primary, secondary } = namesOf(sake, useLocale());
  return (
    <Row gap="md">
      <SakeThumbnail sake={sake} size={size} />
      <Stack fill>
        <Text variant="strong" numberOfLines={2}>
          {primary}
        </Text>
        {secondary ? (
          <Text variant="small" numberOfLines={1}>
            {secondary}
          </Text>
        ) : null}
      </Stack>
    </Row>
  );
}
