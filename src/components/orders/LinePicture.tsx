import { selectSake } from '../../store/catalogue';
import { useAppSelector } from '../../store/hooks';
import { selectWare } from '../../store/menu/wares';
import { SakeThumbnail } from '../catalogue/SakePicture';
import { WareThumbnail } from '../menu/wares/WareThumbnail';

/** `sakeId` is a glass's. */
export function LinePicture({
  menuItemId,
  sakeId,
  size,
}: {
  menuItemId: string;
  sakeId: string | null;
  size: number;
}) {
  const sake = useAppSelector((state) => selectSake(state, sakeId ?? ''));
  const ware = useAppSelector((state) => selectWare(state, menuItemId));
  return sake ? <SakeThumbnail sake={sake} size={size} /> : <WareThumbnail ware={ware} size={size} />;
}
