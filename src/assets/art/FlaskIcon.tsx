import { Path } from '../../device/svg';
import { Canvas } from './shading';

const FLASK =
  'M5.5 2.5h5q-1.4 2.4-.9 4.6c.5 2.2 3.9 3.7 3.9 8.2q0 4-2.2 6.2H4.7q-2.2-2.2-2.2-6.2c0-4.5 3.4-6 3.9-8.2q.5-2.2-.9-4.6z';
const CUP = 'M16.4 16.5h6q0 3.4-1.7 5h-2.6q-1.7-1.6-1.7-5z';

/** A tokkuri and its cup, drawn to sit beside Ionicons. */
export function FlaskIcon({ size, color, filled }: { size: number; color: string; filled: boolean }) {
  return (
    <Canvas size={size} units={24}>
      <Path
        d={FLASK + CUP}
        fill={filled ? color : 'none'}
        stroke={color}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
    </Canvas>
  );
}
