import type { ReactNode } from 'react';
import { G, Path } from '../../../device/svg';
import { INDIGO, oval, ROUND_STROKE, Shape } from '../shading';

/** Repeats its children evenly around the middle of the picture. */
function Around({ times, children }: { times: number; children: ReactNode }) {
  return Array.from({ length: times }, (_, turn) => (
    <G key={turn} transform={`rotate(${(360 * turn) / times} 50 50)`}>
      {children}
    </G>
  ));
}

export function Snowflake() {
  return (
    <Around times={6}>
      <Path d="M50 50V9M41 15l9 9 9-9M43 31l7 6 7-6" stroke="#cfe8fb" strokeWidth={3.5} {...ROUND_STROKE} />
    </Around>
  );
}

export function Blossom() {
  return (
    <Around times={5}>
      <Shape
        d="M50 51C31 38 31 17 44 6l6 7 6-7c13 11 13 32-6 45z"
        tones={['#ffe9ef', '#f9c0d0', '#e9829f']}
        turn="down"
      />
      <Path d="M50 50V37" stroke="#b8446a" strokeWidth={1.2} />
      <Path d={oval(50, 36, 2)} fill="#f4d03f" />
    </Around>
  );
}

export function Sun() {
  return (
    <>
      <Around times={12}>
        <Path d="M50 8v10" stroke="#f5b041" strokeWidth={3.5} {...ROUND_STROKE} />
      </Around>
      <Shape d={oval(50, 50, 25)} tones={['#ffe9a3', '#f7b845', '#e2812c']} />
    </>
  );
}

export function Maple() {
  return (
    <G transform="rotate(14 50 50)">
      <Shape
        d="M50 4q12 18 7 38 10-17 28-20-2 19-18 30 15-4 29 4-14 11-31 8 8 5 10 16-16-1-25-11-9 10-25 11 2-11 10-16-17 3-31-8 14-8 29-4-16-11-18-30 18 3 28 20-5-20 7-38z"
        tones={['#f9a64e', '#e0582f', '#a52a1e']}
      />
      <Path
        d="M50 95V22M50 63l24-29M50 63L26 34M50 63l32-6M50 63l-32-6"
        stroke="#8f2c1a"
        strokeWidth={1.5}
        {...ROUND_STROKE}
      />
    </G>
  );
}

export function Mountains() {
  return (
    <>
      <Shape d={oval(75, 28, 15)} tones={['#f08a68', '#c8452f']} />
      <Shape d="M3 82c18-14 29-34 36-56h16c8 22 20 42 42 56z" tones={INDIGO} turn="across" />
      <Shape
        d="M39 26h16q4 11 10 22l-8-4-4 9-6-9-7 8-3-8-7 4q6-11 9-22z"
        tones={['#ffffff', '#cfdcf0']}
        turn="across"
      />
      <Shape
        d="M3 82c14-15 28-13 42-4 16-12 36-10 52 4v3q0 3-3 3H6q-3 0-3-3z"
        tones={['#8fb562', '#466f35']}
        turn="down"
      />
    </>
  );
}
