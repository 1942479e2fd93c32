import type { MenuChoice } from '../../../domain/menu/portions';
import { selectSake } from '../../store/catalogue';
import { useAppSelector } from '../../store/hooks';
import { SakeThumbnail } from '../catalogue/SakePicture';

export function LinePicture({ line, size }: { line: MenuChoice; size: number }) {
  const sake = useAppSelector((state) => selectSake(state, line.sakeIds.join()));
  return sake ? <SakeThumbnail sake={sake} size={size} /> : null;
}
