import { Path } from '../../device/svg';
import { Canvas, Haze, oval, ROUND_STROKE, SAKE, Shape } from './shading';

const PORCELAIN = ['#e4e6ec', '#ffffff', '#f1f1f2', '#d3d6df', '#a9afc0'];
const COBALT = '#2f4f9e';

export function OchokoDrawing() {
  return (
    <>
      <Path d="M30 76h40v8a20 7 0 0 1-40 0z" fill="#a4a8b6" />
      <Shape d="M13 32h74l-5 36c-1 11-16 18-32 18s-31-7-32-18z" tones={PORCELAIN} turn="across" />
      <Path d="M16.6 58c8 18 58.8 18 66.8 0l-.8 6c-9 17-56.2 17-65.2 0z" fill={COBALT} />
      <Path d={oval(50, 32, 37, 18)} fill="#ffffff" />
      <Shape d={oval(50, 32, 33, 15)} tones={['#b9bece', '#f3f3f3']} turn="across" />
      <Shape d={oval(50, 35, 30, 12)} tones={SAKE} />
      <Path d={oval(50, 36, 19, 7.4) + oval(50, 36, 8, 3)} stroke={COBALT} strokeWidth={2.8} fill="none" />
      <Path d="M26 32q4-4.5 12-6" stroke="#ffffff" strokeWidth={1.8} {...ROUND_STROKE} />
    </>
  );
}

/** A taster's cup, whose two blue rings show how clear the sake is. */
export function Ochoko({ size }: { size: number }) {
  return (
    <Canvas size={size}>
      <Haze cx={52} cy={87} rx={38} ry={10} />
      <OchokoDrawing />
    </Canvas>
  );
}
