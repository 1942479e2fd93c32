import Svg, { Path, Rect, Text } from 'react-native-svg';
import type { Sake } from '../../../domain/catalogue/records';

/** A bottle that carries the sake's own name. It is about a third as wide as it is high. */
export function Bottle({ sake, height }: { sake: Pick<Sake, 'id' | 'nameJa' | 'nameEn'>; height: number }) {
  return (
    <Svg width={height / 3} height={height} viewBox="0 0 60 180" aria-hidden>
      <Path d="M24 4h12v36c0 22 17 28 17 50v86H7V90c0-22 17-28 17-50z" fill="#2f6b55" />
      <Rect x="12" y="92" width="36" height="70" fill="#f5efe0" />
      <Text x="30" y="134" fontSize="22" textAnchor="middle">
        {Array.from(sake.nameJa || sake.nameEn)[0]}
      </Text>
    </Svg>
  );
}
