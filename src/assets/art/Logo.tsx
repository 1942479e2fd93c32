import { G } from '../../device/svg';
import { colors } from '../../theme/colors';
import { MasuDrawing } from './Masu';
import { Canvas, Haze, Shape } from './shading';

const ROUNDED_SQUARE = 'M30 0h40c22 0 30 8 30 30v40c0 22-8 30-30 30H30C8 100 0 92 0 70V30C0 8 8 0 30 0z';

/** The mark's size while the app starts: the native launch screens and the app's own must agree. */
export const LAUNCH_MARK = { size: 288, scale: 0.56 };

export function LogoGround({ outline }: { outline: string }) {
  return <Shape d={outline} tones={['#9c3ad0', colors.brand, '#5f0b8c']} />;
}

/** `scale` is how much of the canvas the mark takes; launchers crop to different safe areas. */
export function LogoMark({ scale = 0.72 }: { scale?: number }) {
  return (
    <G transform={`translate(50 50) scale(${scale}) translate(-50 -51)`}>
      <Haze cx={50} cy={87} rx={54} ry={16} color="#2a0440" opacity={0.55} />
      <MasuDrawing />
    </G>
  );
}

/** The app's icon. */
export function Logo({ size }: { size: number }) {
  return (
    <Canvas size={size}>
      <LogoGround outline={ROUNDED_SQUARE} />
      <LogoMark />
    </Canvas>
  );
}
