import Svg, { Path } from 'react-native-svg';

/** A tokkuri and its cup, drawn to sit beside Ionicons. */
export function FlaskIcon({ size, color, filled }: { size: number; color: string; filled: boolean }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <Path
        d="M5.5 2.8h5.6C10 4.8 9.8 6.4 10.3 8c2.2 1.6 3.4 4.2 3.4 7.2 0 2.8-.8 4.8-2 6H4.9c-1.2-1.2-2-3.2-2-6 0-3 1.2-5.6 3.4-7.2.5-1.6.3-3.2-.8-5.2zM16.2 16.4h6c0 2.2-.7 3.8-1.7 4.8h-2.6c-1-1-1.7-2.6-1.7-4.8z"
        fill={filled ? color : 'none'}
        stroke={color}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
