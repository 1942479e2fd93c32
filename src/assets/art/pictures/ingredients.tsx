import { G, Path } from '../../../device/svg';
import { CLAY, GOLD, Haze, oval, ROUND_STROKE, Shape, type Tones } from '../shading';
import { CEDAR } from './brewery';

const WATER = ['#e3f4ff', '#8cc6f0', '#3f7fc4'];
export const WHITE_RICE = ['#f4f1e6', '#dcd8c8', '#aaa590'];

/** A whole grain, with the notch where its germ was. */
export const GRAIN = 'M54 6c15 3 24 22 24 45 0 25-11 43-28 43S22 76 22 51c0-11 2-21 6-28 11 0 20-6 26-17z';

/** Draws its children smaller or larger about the middle of the picture. */
export const scaled = (scale: number): string => `translate(50 50) scale(${scale}) translate(-50 -50)`;

export function WhiteHeart() {
  return (
    <>
      <Haze cx={50} cy={52} rx={21} ry={29} color="#ffffff" opacity={1} />
      <Path d={oval(50, 52, 10, 16)} fill="#ffffff" />
    </>
  );
}

export function SakeRice() {
  return (
    <G transform="rotate(18 50 50)">
      <Shape d={GRAIN} tones={WHITE_RICE} />
      <WhiteHeart />
    </G>
  );
}

export function TableRice() {
  return (
    <G transform={`rotate(18 50 50) ${scaled(0.78)}`}>
      <Shape d={GRAIN} tones={WHITE_RICE} />
      <Path d="M32 38q-3 14 1 28" stroke="#ffffff" strokeOpacity={0.7} strokeWidth={3} {...ROUND_STROKE} />
    </G>
  );
}

/** Each place is an x, a y and an angle. */
function Grains({ places, tones }: { places: [number, number, number][]; tones: Tones }) {
  return places.map(([x, y, angle]) => (
    <G key={`${x} ${y}`} transform={`translate(${x} ${y}) rotate(${angle})`}>
      <Shape d={oval(0, 0, 4.6, 8)} tones={tones} />
    </G>
  ));
}

export function Ear() {
  return (
    <>
      <Shape
        d="M27 94C24 70 17 52 6 40c15 6 23 26 24 46 6-18 16-27 30-29-15 9-25 21-30 37z"
        tones={['#a9c46c', '#5f8a3c']}
      />
      <Path
        d="M28 94C26 50 34 16 56 16c14 0 24 18 27 44"
        stroke="#c9a94f"
        strokeWidth={2.2}
        {...ROUND_STROKE}
      />
      <Grains
        tones={GOLD}
        places={[
          [29, 34, -8],
          [42, 37, 50],
          [38, 18, 22],
          [50, 25, 82],
          [53, 10, 70],
          [62, 26, -32],
          [70, 16, -68],
          [70, 39, -6],
          [82, 30, -42],
          [75, 54, 8],
          [88, 46, -30],
          [85, 66, -8],
        ]}
      />
    </>
  );
}

export function Koji() {
  return (
    <>
      <Haze cx={50} cy={84} rx={48} ry={8} />
      <Path d="M16 48h68l10 16H6z" fill="#8a5a2b" />
      <Shape d="M13 64c6-22 20-38 37-38s31 16 37 38z" tones={CLAY} />
      <Haze cx={50} cy={40} rx={38} ry={26} color="#ffffff" opacity={0.55} />
      <Grains
        tones={['#ffffff', '#fffaf0', '#d9c9a6']}
        places={[
          [48, 31, 80],
          [36, 39, 40],
          [61, 37, -50],
          [49, 44, -70],
          [27, 52, 60],
          [71, 49, -25],
          [41, 55, 100],
          [58, 55, 55],
          [78, 60, -70],
        ]}
      />
      <Shape d="M6 63h88v16q0 3-3 3H9q-3 0-3-3z" tones={CEDAR} turn="down" />
      <Path
        d={oval(34, 18, 1.4) + oval(50, 11, 1.8) + oval(64, 19, 1.3) + oval(44, 20, 1) + oval(73, 27, 1.5)}
        fill="#d5df9a"
      />
    </>
  );
}

export function Water({ minerals }: { minerals?: boolean }) {
  return (
    <>
      <Shape d="M50 7c11 21 30 36 30 57a30 29 0 0 1-60 0C20 43 39 28 50 7z" tones={WATER} />
      <Path d="M30 62q0-9 6-17" stroke="#ffffff" strokeOpacity={0.8} strokeWidth={3.5} {...ROUND_STROKE} />
      {minerals && (
        <Path
          d="M54 40l5 6-5 6-5-6zM44 58l6 7-6 7-6-7zM65 57l5 6-5 6-5-6zM56 74l4 5-4 5-4-5zM38 77l3 3.5-3 3.5-3-3.5z"
          fill="#fff6d2"
        />
      )}
    </>
  );
}

export function Yeast() {
  const cells = [
    oval(60, 24, 10, 11),
    oval(40, 44, 24, 26),
    oval(86, 58, 7),
    oval(70, 72, 17, 18),
    oval(27, 83, 10),
  ];
  return (
    <>
      {cells.map((cell) => (
        <Shape key={cell} d={cell} tones={['#fff6dc', '#f2d497', '#c4934a']} />
      ))}
      <Path d={oval(45, 50, 8) + oval(73, 76, 5.5) + oval(29, 85, 3)} fill="#b9833a" fillOpacity={0.35} />
      <Path
        d={oval(82, 32, 4.5) + oval(87, 16, 3) + oval(14, 16, 3.5)}
        stroke="#cfe6f7"
        strokeWidth={1.3}
        fill="none"
      />
    </>
  );
}
