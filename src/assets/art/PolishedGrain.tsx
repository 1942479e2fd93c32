import { G, Path } from '../../device/svg';
import { GRAIN, scaled, WHITE_RICE, WhiteHeart } from './pictures/ingredients';
import { Canvas, oval, Shape } from './shading';

const BRAN = ['#dcb877', '#b98c4a', '#856030'];
/** The ratios by which the last of the bran, and then the germ's notch, have been milled away. */
const WHITE_AT = 75;
const SMOOTH_AT = 70;

/** What is left of a grain at a polishing ratio, inside the outline of the whole. */
export function PolishedGrain({ ratio, size }: { ratio: number; size: number }) {
  const outline = ratio > SMOOTH_AT ? GRAIN : oval(50, 52, 29, 40);
  return (
    <Canvas size={size}>
      <Path
        d={GRAIN}
        fill="#b98c4a"
        fillOpacity={0.14}
        stroke="#b98c4a"
        strokeWidth={0.7}
        strokeDasharray="2 2"
      />
      {/* The drawn area, rather than the width, follows the ratio. */}
      <G transform={scaled(Math.sqrt(ratio / 100))}>
        <Shape d={outline} tones={WHITE_RICE} />
        <Shape d={outline} tones={BRAN} opacity={Math.max(0, (ratio - WHITE_AT) / (100 - WHITE_AT)) ** 2} />
      </G>
      <G opacity={Math.min(1, (100 - ratio) / (100 - SMOOTH_AT))} transform={scaled(0.8)}>
        <WhiteHeart />
      </G>
    </Canvas>
  );
}
