import { Path, Rect } from '../../../device/svg';
import { CREAM_PAPER, GOLD_FOIL, SLOPING_BOTTLE } from '../bottle/looks';
import {
  GOLD,
  Haze,
  INDIGO,
  INK,
  oval,
  PAPER,
  ROUND_STROKE,
  SAKE,
  Shape,
  VERMILION,
  type Tones,
} from '../shading';

// What the host holds, drawn in place on his 200-unit canvas.

const LACQUER = ['#e8694f', '#bd3522', '#7c1c12'];
const BAMBOO = '#b98549';

export function Lantern() {
  return (
    <>
      <Haze cx={27} cy={96} rx={27} ry={36} color="#ffb45e" opacity={0.45} />
      <Path d="M27 118v38" stroke={BAMBOO} strokeWidth={3.5} {...ROUND_STROKE} />
      <Rect x={18} y={69} width={18} height={54} rx={2.5} fill="#4a392b" />
      <Shape
        d="M18 74h18c14 8 14 36 0 44H18C4 110 4 82 18 74z"
        tones={['#ffd9a0', '#f2824f', '#c8452f', '#962a1b']}
      />
      <Path
        d="M12 81q15 4 30 0M8.5 89q18.5 4 37 0M8 97q19 4 38 0M9 105q18 4 36 0M13 112q14 3 28 0"
        stroke="#7c1c12"
        strokeOpacity={0.3}
        {...ROUND_STROKE}
      />
    </>
  );
}

export function Tray() {
  return (
    <>
      <Path d={oval(35, 142, 33, 9.5)} fill="#5d150d" />
      <Shape d={oval(35, 139, 33, 9.5)} tones={LACQUER} />
      <Haze cx={37} cy={140} rx={29} ry={8} />
    </>
  );
}

/** On the grid of `Bottle`, with brushwork in place of a name. */
export function HouseBottle({ glass }: { glass: Tones }) {
  return (
    <>
      <Shape d={SLOPING_BOTTLE} tones={glass} turn="across" />
      <Shape d="M22.5 10h15v13h-15z" tones={GOLD_FOIL} turn="across" />
      <Shape d="M13 96h34v66H13z" tones={CREAM_PAPER} turn="across" />
      <Path
        d="M22 109l16-2M30 103q2 12-6 17 14-4 11 6M24 134q15-3 6 7 8 2 0 8t6 6"
        stroke={INK}
        strokeWidth={3.2}
        {...ROUND_STROKE}
      />
    </>
  );
}

export function Phone() {
  return (
    <>
      <Rect x={9} y={76} width={38} height={64} rx={7} fill="#5b5b68" />
      <Shape
        d="M16 78.5h24q4.5 0 4.5 4.5v50q0 4.5-4.5 4.5H16q-4.5 0-4.5-4.5V83q0-4.5 4.5-4.5z"
        tones={['#4b2a5c', '#22142b']}
      />
      <Path
        d="M15 98v-6h6M41 98v-6h-6M15 112v6h6M41 112v6h-6"
        stroke="#d4acfb"
        strokeWidth={1.8}
        {...ROUND_STROKE}
      />
      <Rect x={18.5} y={95.5} width={19} height={19} rx={1.5} fill="#ffffff" />
      <Path
        d="M21 98h4.5v4.5H21zM30.5 98H35v4.5h-4.5zM21 107.5h4.5v4.5H21zM28 101v4h4M30.5 107v4.5M33 108h2.5M33.5 112h2M20.5 105h4"
        stroke={INK}
        strokeWidth={1.5}
        fill="none"
      />
    </>
  );
}

export function Brush() {
  return (
    <>
      <Path d="M181 98l-13 44" stroke={BAMBOO} strokeWidth={5} {...ROUND_STROKE} />
      <Shape
        d="M164.5 141l7 2c2 8-3 14-10 19 0-7-2-15 3-21z"
        tones={['#fffaf0', '#b3aea6', '#4a443e']}
        turn="down"
      />
    </>
  );
}

/** A grain of rice at three stages of polishing. */
export function Scroll() {
  return (
    <>
      <Path d="M17 22L33 9l16 13" stroke={BAMBOO} strokeWidth={1.2} {...ROUND_STROKE} />
      <Shape d="M9 22h48v72H9z" tones={INDIGO} />
      <Shape d="M14 29h38v58H14z" tones={PAPER} />
      <Path d="M8 22h50M6 95h54" stroke={BAMBOO} strokeWidth={4} {...ROUND_STROKE} />
      <Shape d="M24 34q8 4 8 14t-7 12q-7-2-7-12 0-7 3-10l2.5 1z" tones={GOLD} />
      <Path d={oval(42, 56, 5.5, 9)} fill="#f0dc9e" stroke="#b9974a" />
      <Path d={oval(36, 77, 4, 5.5)} fill="#ffffff" stroke="#b9974a" />
      <Path d="M23 134l6-53" stroke={VERMILION} strokeWidth={2.6} {...ROUND_STROKE} />
    </>
  );
}

export function CeremonialCup() {
  return (
    <>
      <Path d="M24 84h14l1 9H23z" fill="#7c1c12" />
      <Shape d="M5 72h52c-4 11-15 16-26 16S9 83 5 72z" tones={LACQUER} />
      <Path d={oval(31, 72, 26, 7)} fill="#d9533b" stroke="#eed48a" strokeWidth={1.2} />
      <Shape d={oval(31, 73, 20, 4.6)} tones={SAKE} />
      <Path d="M31 56V45M17 58l-5-9M45 58l5-9" stroke="#eed48a" strokeWidth={2.6} {...ROUND_STROKE} />
    </>
  );
}

export function Steam() {
  return (
    <Path
      d="M20 148c-7-9 6-13 0-23M31 146c-8-12 8-18 0-32"
      stroke="#ffffff"
      strokeOpacity={0.35}
      strokeWidth={2.6}
      {...ROUND_STROKE}
    />
  );
}
