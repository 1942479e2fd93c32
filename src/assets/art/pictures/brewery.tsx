import { Path } from '../../../device/svg';
import { CLAY, Haze, INDIGO, INK, oval, PAPER, ROUND_STROKE, SAKE, Shape, VERMILION } from '../shading';

export const CEDAR = ['#f0c88e', '#d6a05e', '#a06a33'];

function Tub() {
  return (
    <>
      <Haze cx={51} cy={90} rx={42} ry={8} />
      <Shape d="M14 42h72l-6 43c-8 10-52 10-60 0z" tones={CEDAR} turn="across" />
      <Path d="M27 48l3 42M42 50l1 42M58 50l-1 42M73 48l-3 42" stroke="#7d4a1c" strokeOpacity={0.3} />
      <Path
        d="M17 60c10 11 56 11 66 0M19.5 77c10 11 51 11 61 0"
        stroke="#5d5a2c"
        strokeWidth={4}
        {...ROUND_STROKE}
      />
      <Path d={oval(50, 42, 36, 11)} fill="#f7dcae" />
      <Shape d={oval(50, 42, 32, 8.5)} tones={CLAY} />
    </>
  );
}

export function Steam({ opacity = 0.75 }: { opacity?: number }) {
  return (
    <Path
      d="M36 28c-7-8 6-11 0-19M50 25c-7-9 7-13 0-22M64 28c-7-8 6-11 0-19"
      stroke="#ffffff"
      strokeOpacity={opacity}
      strokeWidth={3}
      {...ROUND_STROKE}
    />
  );
}

export function Steamer() {
  return (
    <>
      <Tub />
      <Shape d="M18 42c6-16 58-16 64 0-4 11-60 11-64 0z" tones={['#ffffff', '#f6f1e4', '#cfc5ab']} />
      <Steam />
    </>
  );
}

export function Vat() {
  return (
    <>
      <Tub />
      <Path d="M60 42L82 6" stroke="#c9b26b" strokeWidth={3.5} {...ROUND_STROKE} />
      {[oval(32, 39, 6), oval(44, 36, 8), oval(55, 42, 5.5), oval(68, 41, 4.5)].map((bubble) => (
        <Shape key={bubble} d={bubble} tones={CLAY} />
      ))}
      <Path
        d={oval(33, 22, 3.5) + oval(48, 15, 4.5) + oval(57, 25, 2.2)}
        stroke="#f5edda"
        strokeWidth={1.3}
        fill="none"
      />
    </>
  );
}

export function Press() {
  return (
    <>
      <Path d="M14 9h72" stroke="#c9b26b" strokeWidth={4.5} {...ROUND_STROKE} />
      <Shape d="M42 11h16l-3 9c12 8 19 20 19 30 0 12-12 16-24 16s-24-4-24-16c0-10 7-22 19-30z" tones={CLAY} />
      <Path d="M44 20h12" stroke={VERMILION} strokeWidth={3} {...ROUND_STROKE} />
      <Shape d="M22 83h56c-3 10-14 14-28 14s-25-4-28-14z" tones={INDIGO} turn="across" />
      <Shape d={oval(50, 83, 28, 4.5)} tones={SAKE} />
      <Shape d="M50 67q3.5 5 3.5 7a3.5 3.5 0 0 1-7 0q0-2 3.5-7z" tones={SAKE} />
    </>
  );
}

export function Label() {
  return (
    <>
      <Shape d="M20 6h60q3 0 3 3v82q0 3-3 3H20q-3 0-3-3V9q0-3 3-3z" tones={PAPER} />
      <Path
        d="M49 17v24M37 27v15h24V27M42 53v17q0 9-6 14M42 53h17v29q0 3-5 2M42 62h17M42 71h17"
        stroke={INK}
        strokeWidth={4}
        {...ROUND_STROKE}
      />
      <Path d="M73 16v32" stroke="#34508f" strokeWidth={5} strokeDasharray="6 2.5" />
      <Path d="M22 76h8v11h-8z" fill={VERMILION} />
    </>
  );
}
