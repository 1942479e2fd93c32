import { namesOf } from '../../../domain/catalogue/names';
import type { Sake } from '../../../domain/catalogue/records';
import { useLocale } from '../../i18n';
import { Text } from '../common';

/** The name in the reader's language, with the other language's beneath it. */
export function SakeNames({
  sake,
  muted,
}: {
  sake: Pick<Sake, 'nameJa' | 'nameEn' | 'reading'>;
  muted?: boolean;
}) {
  const { primary, secondary } = namesOf(sake, useLocale());
  return (
    <>
      <Text variant="strong" color={muted ? 'dim' : 'heading'} numberOfLines={2}>
        {primary}
      </Text>
      {secondary ? (
        <Text variant="small" numberOfLines={1}>
          {secondary}
        </Text>
      ) : null}
    </>
  );
}
