import { PLACES } from '../../../domain/catalogue/places';
import type { Brewery, Sake } from '../../../domain/catalogue/records';
import { localised } from '../../../domain/language';
import { useLocale } from '../../i18n';
import { Row, Text } from '../common';
import { DesignationTag } from './DesignationTag';

interface Props {
  sake: Pick<Sake, 'designation'>;
  brewery: Pick<Brewery, 'prefecture'> | undefined;
}

/** A sake's designation, and the prefecture that it comes from. */
export function SakeOrigin({ sake, brewery }: Props) {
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
