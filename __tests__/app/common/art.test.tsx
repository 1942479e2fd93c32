import { render } from '@testing-library/react-native';
import fc from 'fast-check';
import { BADGE_RULES } from '../../../domain/journal/records';
import { Bottle } from '../../../src/assets/art/Bottle';
import { letter, LETTERING_AREA } from '../../../src/assets/art/bottle/lettering';
import { lookOf } from '../../../src/assets/art/bottle/looks';
import { Host, type HostPose } from '../../../src/assets/art/Host';
import { POSES } from '../../../src/assets/art/host/poses';
import { Logo } from '../../../src/assets/art/Logo';
import { Medal } from '../../../src/assets/art/Medal';

const textOf = (name: string, fine = false) => letter(name, fine).map(({ text }) => text);

describe('a bottle’s label', () => {
  test('carries the brand, and the next word too when there is room to read it', () => {
    expect(textOf('雪灯　生酒 初しぼり')).toEqual(['雪', '灯']);
    expect(textOf('雪灯 生酒 初しぼり', true)).toEqual(['雪', '灯', '生', '酒']);
    expect(textOf('𠮷野')).toEqual(['𠮷', '野']);
  });

  test('runs a long brand in two columns from the right, with its long vowels upright', () => {
    const letters = letter('ｽﾊﾟｰｸﾘﾝｸﾞにごり生酒しぼりたて', false);
    expect(letters.map(({ text }) => text).join('')).toBe('スパークリングにごり生…');
    expect(letters[0]!.x).toBeGreaterThan(letters.at(-1)!.x);
    expect(letters.filter(({ turned }) => turned).map(({ text }) => text)).toEqual(['ー', '…']);
  });

  test('keeps Latin words whole', () => {
    expect(textOf('Ｍｏｏｎ Ｂｏａｔ')).toEqual(['Moon Boat']);
    expect(textOf('Harbour Kura Fourteen 純米')).toEqual(['Harbour Kura', 'Fourteen']);
  });

  test('holds any name within the paper', () => {
    const fits = (name: string) =>
      letter(name, true).every(
        ({ x, y, size }) =>
          2 * Math.abs(x) + size < LETTERING_AREA.width + 0.01 &&
          2 * Math.abs(y) + size < LETTERING_AREA.height + 0.01,
      );
    const names = fc.string({ unit: fc.constantFrom(...'雪のー𠮷Wi7 '), maxLength: 60, size: 'max' });
    fc.assert(fc.property(names, fits), { seed: 1, numRuns: 500 });
  });
});

test('a sake keeps its bottle, and its neighbours get others', () => {
  const looks = Array.from({ length: 40 }, (_, at) => JSON.stringify(lookOf(`sake-${at}`)));
  expect(JSON.stringify(lookOf('sake-0'))).toBe(looks[0]);
  expect(new Set(looks).size).toBeGreaterThan(35);
});

test('the phone’s SVG library accepts every picture, and no two gradients share an id', () => {
  const complaints = [jest.spyOn(console, 'warn'), jest.spyOn(console, 'error')];
  const sake = { id: 'sake-1', nameJa: '雪灯 生酒', nameEn: '' };
  const pictures = render(
    <>
      {Object.keys(POSES).map((pose) => (
        <Host key={pose} pose={pose as HostPose} size={160} />
      ))}
      {BADGE_RULES.map((rule, at) => (
        <Medal key={rule} rule={rule} tier={at % 4} earned={at < 4} size={64} />
      ))}
      <Bottle sake={sake} height={56} />
      <Bottle sake={sake} height={280} />
      <Logo size={96} />
    </>,
  );
  const ids = pictures.UNSAFE_root.findAll(
    ({ type }: { type: unknown }) => typeof type === 'string' && type.endsWith('Gradient'),
  ).map(({ props }: { props: { name?: string } }) => props.name);
  expect(ids.length).toBeGreaterThan(100);
  expect(new Set(ids).size).toBe(ids.length);
  complaints.forEach((complaint) => expect(complaint).not.toHaveBeenCalled());
});
