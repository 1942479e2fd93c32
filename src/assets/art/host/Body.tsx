import { Path } from '../../../device/svg';
import { CLAY, Haze, INDIGO, oval, ROUND_STROKE, Shape, VERMILION } from '../shading';

const FLASK =
  'M78 17c6 11 9 21 8 33-1 22-40 34-40 84 0 28 12 48 28 54q26 6 52 0c16-6 28-26 28-54 0-50-39-62-40-84-1-12 2-22 8-33z';
const COTTON = '#f5edda';
export const CLAY_SHADOW = '#7a5a2e';

function Neckerchief() {
  return (
    <>
      <Haze cx={100} cy={66} rx={22} ry={8} color={CLAY_SHADOW} />
      <Shape d="M116 53q7-15 21-15 1 12-21 17zM116 55q18-3 25 9-12 6-25-7z" tones={INDIGO} />
      <Shape d="M85 47q15 7 30 0 3 5 3.5 12Q100 70 81.5 59q.5-7 3.5-12z" tones={INDIGO} />
      <Shape d={oval(117, 54, 5, 5.5)} tones={INDIGO} />
      <Path
        d="M87 53h.1M91 60h.1M95.5 55h.1M100.5 61h.1M104.5 55h.1M109 59.5h.1M130 44h.1M125 48h.1M127 58.5h.1M134 62h.1"
        stroke={COTTON}
        strokeWidth={2.2}
        {...ROUND_STROKE}
      />
    </>
  );
}

function Apron() {
  return (
    <>
      <Shape
        d="M47.2 150Q100 168 152.8 150c-3.6 19.6-13.8 33.4-26.8 38.3q-26 6-52 0C61 183.4 50.8 169.6 47.2 150z"
        tones={INDIGO}
      />
      <Path d="M48.5 151Q100 168 151.5 151" stroke={VERMILION} strokeWidth={5} {...ROUND_STROKE} />
      <Path d="M47.5 150.7Q100 168.3 152.5 150.7" stroke={COTTON} strokeWidth={1.1} {...ROUND_STROKE} />
      <Path
        d="M91 169.5l2.5 1.8M90 174.5l2.5 1.6M90.5 184.5l3-5M96.5 169.5H110M97.5 173.5H109v11H97.5zM101.5 169.5v5q0 2.5-2 3.5M105 169.5v7.5h2M97.5 181H109"
        stroke={COTTON}
        strokeWidth={1.4}
        {...ROUND_STROKE}
      />
    </>
  );
}

/** An old flask, mended with gold, in a brewer's apron marked 酒. */
export function Body() {
  return (
    <>
      <Shape d={FLASK} tones={CLAY} />
      <Haze cx={100} cy={25} rx={17} ry={6} color={CLAY_SHADOW} opacity={0.25} />
      <Shape d={oval(100, 16, 23.5, 7)} tones={CLAY} />
      <Shape d={oval(100, 15.6, 17.5, 4)} tones={['#6f5837', '#c2a87c']} turn="across" />
      <Path
        d="M134.5 82.5l-7 5 1.5 6-4 3.5M129 93.5l8 3.5 2 6"
        stroke="#cfa03c"
        strokeWidth={1.3}
        {...ROUND_STROKE}
      />
      <Neckerchief />
      <Apron />
    </>
  );
}

export function Hand({ x, y }: { x: number; y: number }) {
  return (
    <>
      <Haze cx={x + 1} cy={y + 3} rx={11} color={CLAY_SHADOW} opacity={0.45} />
      <Shape d={oval(x, y, 9, 8.5)} tones={CLAY} />
    </>
  );
}

export function Arms({ d }: { d: string }) {
  return (
    <>
      <Path d={d} stroke="#d3be98" strokeWidth={13} {...ROUND_STROKE} />
      <Path d={d} stroke="#e4d4b3" strokeWidth={10} transform="translate(-0.5 -1)" {...ROUND_STROKE} />
      <Path d={d} stroke="#efe2c7" strokeWidth={5.5} transform="translate(-1 -1.8)" {...ROUND_STROKE} />
    </>
  );
}
