import { G } from '../../device/svg';
import { Steam } from './pictures/brewery';
import { Snowflake } from './pictures/seasons';
import { Canvas, Haze } from './shading';
import { TokkuriDrawing } from './Tokkuri';

export const ROOM_CELSIUS = 20;

const FLAKES = [
  { below: 20, transform: 'translate(68 26) scale(0.2)' },
  { below: 15, transform: 'translate(8 44) scale(0.17)' },
  { below: 10, transform: 'translate(18 10) scale(0.22)' },
];

/** A flask that gathers snowflakes below room temperature, and glows and steams above it. */
export function TemperedFlask({ celsius, size }: { celsius: number; size: number }) {
  const warm = celsius > ROOM_CELSIUS;
  const strength = Math.abs(celsius - ROOM_CELSIUS) / (warm ? 40 : 20);
  return (
    <Canvas size={size}>
      <Haze cx={50} cy={58} rx={50} ry={42} color={warm ? '#f0703c' : '#5dade2'} opacity={strength} />
      <G transform="translate(12 24) scale(0.76)">
        <TokkuriDrawing />
      </G>
      {warm && (
        <G transform="translate(12 3) scale(0.76)">
          <Steam opacity={strength} />
        </G>
      )}
      {FLAKES.filter(({ below }) => celsius < below).map(({ transform }) => (
        <G key={transform} transform={transform}>
          <Snowflake />
        </G>
      ))}
    </Canvas>
  );
}
