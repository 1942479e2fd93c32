import type { Sake } from '../../../../domain/catalogue/records';
import { Icon, Tappable } from '../../common';
import { SakeFacts } from '../SakeFacts';
import { SakeRow } from '../SakeRow';

/** A row in a list from which several sakes are chosen. */
export function TickedSake({
  sake,
  checked,
  onPress,
}: {
  sake: Sake;
  checked: boolean;
  onPress: () => void;
}) {
  const tick = (
    <Icon
      name={checked ? 'checkbox' : 'square-outline'}
      size={24}
      color={checked ? 'accentText' : 'outline'}
    />
  );
  return (
    <Tappable role="checkbox" aria-checked={checked} onPress={onPress}>
      <SakeRow sake={sake} detail={<SakeFacts sake={sake} />} aside={tick} />
    </Tappable>
  );
}
