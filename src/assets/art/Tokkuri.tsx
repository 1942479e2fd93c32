import { Path } from '../../device/svg';
import { Canvas, CLAY, Haze, INDIGO, oval, Shape } from './shading';

export function TokkuriDrawing() {
  return (
    <>
      <Shape
        d="M38 8c5 8 7 15 3 23-4 8-18 17-18 37 0 13 6 22 13 26q14 3 28 0c7-4 13-13 13-26 0-20-14-29-18-37-4-8-2-15 3-23z"
        tones={CLAY}
      />
      <Shape
        d="M38 8c5 8 7 15 3 23-2.6 5.2-9.4 10.8-14 19.8 3 5 7 0 10 3s0 13 4.5 13 2-11 6.5-11 3 5 7 5 3-7 7-7 7 3 11-3C68.4 41.8 61.6 36.2 59 31c-4-8-2-15 3-23z"
        tones={INDIGO}
      />
      <Path d={oval(50, 8, 12.6, 3.8)} fill="#7d96cf" />
      <Path d={oval(50, 8.2, 9.4, 2.3)} fill="#17224a" />
      <Haze cx={39} cy={45} rx={5} ry={8} color="#ffffff" opacity={0.35} />
    </>
  );
}

/** A serving flask, dipped in indigo glaze. */
export function Tokkuri({ size }: { size: number }) {
  return (
    <Canvas size={size}>
      <Haze cx={52} cy={94} rx={30} ry={6} />
      <TokkuriDrawing />
    </Canvas>
  );
}
