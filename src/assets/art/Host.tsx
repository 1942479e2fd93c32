import { useId } from 'react';
import Svg, { Circle, Defs, Ellipse, Path, RadialGradient, Rect, Stop } from 'react-native-svg';

export type HostPose =
  'greeting' | 'serving' | 'pouring' | 'waiting' | 'scanning' | 'writing' | 'teaching' | 'toasting' | 'sorry';

/** The master of the house: an old sake flask with a moustache. */
export function Host({ pose, size }: { pose: HostPose; size: number }) {
  const clay = useId();
  return (
    <Svg width={size} height={size} viewBox="0 0 200 200" aria-hidden>
      <Defs>
        <RadialGradient id={clay} cx="40%" cy="50%" r="70%">
          <Stop offset="0" stopColor="#fffaf0" />
          <Stop offset="1" stopColor="#d3bf9c" />
        </RadialGradient>
      </Defs>
      <Path
        d="M76 18c12 22 14 36 4 50-26 16-40 40-40 68 0 36 24 54 60 54s60-18 60-54c0-28-14-52-40-68-10-14-8-28 4-50z"
        fill={`url(#${clay})`}
      />
      <Ellipse cx="100" cy="18" rx="24" ry="5" fill="#a88f66" />
      <Path
        d="M74 122q8 7 16 0M110 122q8 7 16 0"
        stroke="#33291f"
        strokeWidth="3"
        strokeLinecap="round"
        fill="none"
      />
      {pose === 'serving' && <Rect x="14" y="140" width="44" height="34" rx="3" fill="#e0b57c" />}
      <Circle cx="52" cy="160" r="10" fill="#f3e8d2" />
    </Svg>
  );
}
