import { G, Path } from '../../../device/svg';
import { ROUND_STROKE, Shape } from '../shading';

export function Melon() {
  return (
    <G transform="rotate(-14 50 50)">
      <Shape d="M4 34a46 46 0 0 0 92 0H78C70 52 30 52 22 34z" tones={['#7fa857', '#456f35']} turn="down" />
      <Path d="M8 34a42 41 0 0 0 84 0H78C70 52 30 52 22 34z" fill="#dff0ac" />
      <Shape d="M13 34a37 35 0 0 0 74 0H74C66 48 34 48 26 34z" tones={['#f79a45', '#fdcb8a']} turn="down" />
    </G>
  );
}

export function Apple() {
  return (
    <>
      <Shape
        d="M50 30C30 18 13 33 14 54c1 22 17 42 36 34 19 8 35-12 36-34 1-21-16-36-36-24z"
        tones={['#f9a07c', '#dc4a38', '#8f2019']}
      />
      <Path d="M50 33q-1-12-6-19" stroke="#8a5a2b" strokeWidth={3.5} {...ROUND_STROKE} />
      <Shape d="M51 23C53 11 63 7 75 9c-3 12-12 17-24 14z" tones={['#a9c46c', '#5f8a3c']} />
    </>
  );
}
