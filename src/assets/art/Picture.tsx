import { memo, type ReactNode } from 'react';
import type { PictureName } from '../../../domain/learn/lessons/pictures';
import { MasuDrawing } from './Masu';
import { OchokoDrawing } from './Ochoko';
import { Label, Press, Steamer, Vat } from './pictures/brewery';
import { Bubbles, Ice, Saucer, Tumbler, WineGlass } from './pictures/cups';
import { Apple, Melon } from './pictures/fruit';
import { Ear, Koji, SakeRice, TableRice, Water, Yeast } from './pictures/ingredients';
import { Blossom, Maple, Mountains, Snowflake, Sun } from './pictures/seasons';
import { Canvas, GOLD, SAKE } from './shading';
import { TokkuriDrawing } from './Tokkuri';

const DRAWINGS: Record<PictureName, ReactNode> = {
  ear: <Ear />,
  sakeRice: <SakeRice />,
  tableRice: <TableRice />,
  softWater: <Water />,
  hardWater: <Water minerals />,
  koji: <Koji />,
  yeast: <Yeast />,

  steamer: <Steamer />,
  vat: <Vat />,
  press: <Press />,
  label: <Label />,

  freshGlass: <Tumbler tones={['#f9fdee', '#e4eed2', '#b5cbb4']} />,
  cloudyGlass: <Tumbler tones={['#ffffff', '#f7f4ec', '#d5d0c2']} />,
  goldenGlass: <Tumbler tones={GOLD} />,
  amberGlass: <Tumbler tones={['#eaa54a', '#bd6a22', '#7a3a12']} />,
  sparklingGlass: (
    <Tumbler tones={SAKE}>
      <Bubbles />
    </Tumbler>
  ),
  icedGlass: (
    <Tumbler tones={SAKE}>
      <Ice />
    </Tumbler>
  ),
  wineGlass: <WineGlass />,
  saucer: <Saucer />,
  ochoko: <OchokoDrawing />,
  tokkuri: <TokkuriDrawing />,
  masu: <MasuDrawing />,

  melon: <Melon />,
  apple: <Apple />,
  snowflake: <Snowflake />,
  blossom: <Blossom />,
  sun: <Sun />,
  maple: <Maple />,
  mountains: <Mountains />,
};

/** The lessons' small illustrations, by name, so that a lesson can be plain data. */
export const Picture = memo(function Picture({ name, size }: { name: PictureName; size: number }) {
  return (
    <Canvas key={name} size={size}>
      {DRAWINGS[name]}
    </Canvas>
  );
});
