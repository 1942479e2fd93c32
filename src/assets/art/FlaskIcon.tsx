import Svg, { Path } from 'react-native-svg';

/** A tokkuri and its cup, drawn to sit beside Ionicons. */
export function FlaskIcon({ size, color, filled }: { size: number; color: string; filled: boolean }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <Path
        d="M5.5 2.8h5.6C10 4.800 9.800 6.400 10.300 8c2.200 1.600 3.400 4.200 3.400 7.200 0 2.800-.8 4.800-2 6H4.900c-1.200-1.200-2-3.200-2-6 0-3 1.200-5.600 3.400-7.200.5-1.600.3-3.200-.8-5.200zM16.200 16.400h6c0 2.200-.7 3.800-1.700 4.800h-2.600c-1-1-1.700-2.600-1.700-4.800z"
        fill={filled ? color : 'none'}
        stroke={color}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
