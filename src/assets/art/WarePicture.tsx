import { memo, type ReactNode } from 'react';
import type { ItemPicture } from '../../../domain/menu/records';
import { G, Path } from '../../device/svg';
import { Bubbles, Ice, Tumbler, WineGlass } from './pictures/cups';
import {
  Bowl,
  Cheese,
  Edamame,
  Fish,
  Fried,
  Omelette,
  RiceBall,
  Sashimi,
  Skewers,
  Sweet,
  Tofu,
} from './pictures/dishes';
import { Canvas, CLAY, GOLD, Haze, oval, SAKE, Shape } from './shading';

function Tray() {
  return (
    <>
      <Haze cx={51} cy={82} rx={49} ry={8} />
      <Shape d="M9 60h82l8 14H1z" tones={['#c99a5e', '#e8c58e']} turn="down" />
      <Shape d="M1 74h98v7H1z" tones={['#b98748', '#7d5426']} turn="across" />
      {[['#ffffff', '#f7f4ec', '#d5d0c2'], SAKE, GOLD].map((tones, place) => (
        <G key={place} transform={`translate(${place * 29 - 4} 24) scale(0.5)`}>
          <Tumbler tones={tones} />
        </G>
      ))}
    </>
  );
}

function Teacup() {
  return (
    <>
      <Haze cx={51} cy={88} rx={30} ry={7} />
      <Shape d="M24 24h52l-2 48c-1 12-10 16-24 16s-23-4-24-16z" tones={CLAY} turn="across" />
      <Path d="M24 24h52l-1 24c-6 9-9-1-14 5s-9 6-13 1-9 5-14 0-6-2-9-6z" fill="#5d7f6a" />
      <Path d={oval(50, 24, 26, 8)} fill="#86a591" />
      <Shape d={oval(50, 25, 22, 5.5)} tones={['#dbe88f', '#9cb548']} />
    </>
  );
}

const DRAWINGS: Record<ItemPicture | 'flight', ReactNode> = {
  flight: <Tray />,
  bowl: <Bowl />,
  edamame: <Edamame />,
  tofu: <Tofu />,
  sashimi: <Sashimi />,
  fish: <Fish />,
  skewers: <Skewers />,
  fried: <Fried />,
  omelette: <Omelette />,
  cheese: <Cheese />,
  riceBall: <RiceBall />,
  sweet: <Sweet />,
  beer: (
    <Tumbler tones={['#fbd65c', '#eba81e', '#b06f0c']}>
      <Shape
        d="M24 15c-2-9 9-12 14-9 5-6 18-6 23-1 8-3 17 2 15 10l-2 19c-8 8-40 8-48 0z"
        tones={CLAY.slice(0, 3)}
      />
    </Tumbler>
  ),
  highball: (
    <Tumbler tones={GOLD}>
      <Bubbles />
      <Ice />
    </Tumbler>
  ),
  wine: <WineGlass />,
  soda: (
    <Tumbler tones={['#f1fbff', '#b9e4f2', '#74b4d1']}>
      <Path d="M54 78L66 4l14-2" stroke="#e2574c" strokeWidth={3} fill="none" />
      <Bubbles />
      <Ice />
    </Tumbler>
  ),
  tea: <Teacup />,
};

export const WarePicture = memo(function WarePicture({
  name,
  size,
}: {
  name: keyof typeof DRAWINGS;
  size: number;
}) {
  return (
    <Canvas key={name} size={size}>
      {DRAWINGS[name]}
    </Canvas>
  );
});
