import type { Ware } from '../../../../domain/menu/records';
import { WarePicture } from '../../../assets/art/WarePicture';
import { Thumbnail } from '../../common';

/** Something that the bar has deleted, like the cover, gets the plain bowl. */
export function WareThumbnail({ ware, size }: { ware: Ware | undefined; size: number }) {
  const plain = ware?.kind === 'flight' ? 'flight' : 'bowl';
  return (
    <Thumbnail size={size}>
      <WarePicture name={ware?.kind === 'item' ? ware.picture : plain} size={Math.round(size * 0.84)} />
    </Thumbnail>
  );
}
