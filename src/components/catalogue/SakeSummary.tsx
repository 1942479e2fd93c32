import type { Sake } from '../../../domain/catalogue/records';
import { Row, Stack } from '../common';
import { SakeNames } from './SakeNames';
import { SakeThumbnail } from './SakePicture';

/** Says which sake a form, a sheet or a review is about. */
export function SakeSummary({ sake, size = 56 }: { sake: Sake; size?: number }) {
  return (
    <Row gap="md">
      <SakeThumbnail sake={sake} size={size} />
      <Stack fill>
        <SakeNames sake={sake} />
      </Stack>
    </Row>
  );
}
