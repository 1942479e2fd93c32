import type { ReactNode } from 'react';
import { Path } from '../../../device/svg';
import { Haze, oval, ROUND_STROKE, SAKE, Shape, type Tones } from '../shading';

const CLEAR = { fill: '#dcecf7', fillOpacity: 0.14, stroke: '#e8f2fa', strokeWidth: 1.3 };

export function Tumbler({ tones, children }: { tones: Tones; children?: ReactNode }) {
  return (
    <>
      <Haze cx={51} cy={90} rx={32} ry={7} />
      <Path d="M23 14l6 71c3 9 39 9 42 0l6-71" {...CLEAR} />
      <Shape d="M26.5 32h47L69 80c-3 8-35 8-38 0z" tones={tones} turn="across" />
      <Shape d={oval(50, 32, 23.5, 5.5)} tones={tones.slice(0, 2)} />
      {children}
      <Path d={oval(50, 14, 27, 6.5)} {...CLEAR} />
      <Path d="M32 42l3 34" stroke="#ffffff" strokeOpacity={0.7} strokeWidth={2.5} {...ROUND_STROKE} />
    </>
  );
}

export function Bubbles() {
  const rising = [oval(46, 76, 2), oval(58, 69, 2.6), oval(47, 60, 3), oval(62, 52, 2.2), oval(51, 45, 2.6)];
  const escaping = [oval(43, 24, 1.6), oval(58, 14, 2), oval(48, 3, 1.6)];
  return <Path d={[...rising, ...escaping].join('')} fill="#ffffff" stroke="#c9ad5c" strokeWidth={0.6} />;
}

export function Ice() {
  return (
    <Path
      d="M39 30l22-6 6 23-22 6z"
      {...CLEAR}
      fill="#ffffff"
      fillOpacity={0.6}
      strokeWidth={2.5}
      strokeLinejoin="round"
    />
  );
}

export function WineGlass() {
  return (
    <>
      <Path d={`M50 62v28${oval(50, 91, 18, 4)}`} {...CLEAR} strokeWidth={2.2} />
      <Path d="M34 8C22 34 24 62 50 62S78 34 66 8" {...CLEAR} />
      <Shape d="M29 40h42c-1 13-8 20-21 20s-20-7-21-20z" tones={SAKE} turn="across" />
      <Path d={oval(50, 40, 21, 4)} fill="#fffbe6" />
      <Path d={oval(50, 8, 16, 3.5)} {...CLEAR} />
    </>
  );
}

export function Saucer() {
  const lacquer = ['#ee7a5c', '#c8452f', '#7f2216'];
  return (
    <>
      <Haze cx={51} cy={80} rx={34} ry={7} />
      <Shape d="M37 62h26l2 14c-4 6-26 6-30 0z" tones={lacquer} turn="across" />
      <Shape d="M5 46h90C88 62 70 70 50 70S12 62 5 46z" tones={lacquer} turn="across" />
      <Path d={oval(50, 45, 45, 15)} fill="#d9553b" stroke="#dcb455" strokeWidth={1.5} />
      <Shape d={oval(50, 47, 33, 10)} tones={SAKE} opacity={0.55} />
    </>
  );
}
