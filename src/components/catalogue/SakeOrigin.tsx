import { PLACES } from '../../../domain/catalogue/places';
import type { Brewery, Sake } from '../../../domain/catalogue/records';
import { localised } from '../../../domain/language';
import { useLocale } from '../../i18n';
import { Row, Text } from '../common';
import { DesignationTag } from './DesignationTag';

/** A sake's designation, and the prefecture that it comes from. */
export function SakeOrigin({ sake, brewery }: { sake: Sake; brewery: Brewery | undefined }) {
  const locale = useLocale();
  return (
    <Row wrap gap="xs">
      <DesignationTag designation={sake.designation} />
      {brewery?.prefecture && (
        <Text variant="caption">{localised(PLACES[brewery.prefecture], 'name', locale)}</Text>
      )}
    </Row>
  );
}
