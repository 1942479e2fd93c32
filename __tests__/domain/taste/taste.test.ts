import fc from 'fast-check';
import { draftOffer } from '../../../dev/harness/sakes';
import type { Sake } from '../../../domain/catalogue/records';
import { DESIGNATIONS, FOODS, METHOD_TAGS } from '../../../domain/catalogue/vocabulary';
import { CHARACTERS } from '../../../domain/taste/character';
import { exploredBy } from '../../../domain/taste/explored';
import { BODIES, leaningOf, SWEETNESSES } from '../../../domain/taste/flavourMap';
import type { Wish } from '../../../domain/taste/suggest';
import { tasteOf, type Answers } from '../../../domain/taste/taste';
import { sakeWith, suggestFrom } from '../../support/taste';

fc.configureGlobal({ seed: 47, numRuns: 300 });

const DRY_AND_LIGHT: Answers = { sweetness: 'dry', body: 'light', character: 'fruity' };
const WISH: Wish = { taste: tasteOf(DRY_AND_LIGHT, [])!, food: null, verdicts: [] };

const at = (sweetDry: number | null, lightRich: number | null, fields?: Partial<Sake>) =>
  sakeWith({ id: `${sweetDry}/${lightRich}`, sweetDry, lightRich, ...fields });
const picks = (sakes: Sake[], wish: Partial<Wish> = {}) =>
  suggestFrom(sakes, { ...WISH, ...wish }).map(({ sake }) => sake.id);

const oneToFive = fc.integer({ min: 1, max: 5 });
const anyAnswers = fc.record({
  sweetness: fc.constantFrom(...SWEETNESSES),
  body: fc.constantFrom(...BODIES),
  character: fc.constantFrom(...CHARACTERS),
});
const anySake = fc
  .record({
    sweetDry: fc.option(oneToFive),
    lightRich: fc.option(oneToFive),
    designation: fc.option(fc.constantFrom(...DESIGNATIONS)),
    tags: fc.subarray(METHOD_TAGS, { maxLength: 2 }),
    pairings: fc.subarray(FOODS),
    archived: fc.constantFrom(false, false, false, true),
  })
  .map(sakeWith);

describe('suggestions', () => {
  it('never offer what is sold out, off the menu or archived, and are three whenever three are left', () => {
    const anyListings = fc.array(
      fc.record({
        sake: anySake,
        onMenu: fc.constantFrom(true, true, true, false, null),
        stock: fc.array(fc.nat(1), { maxLength: 3 }),
        stars: fc.option(oneToFive),
      }),
      { maxLength: 25, size: 'max' },
    );
    fc.assert(
      fc.property(
        anyListings,
        anyAnswers,
        fc.option(fc.constantFrom(...FOODS)),
        (listings, answers, food) => {
          const offers = listings.flatMap(({ sake, onMenu, stock }) => {
            const items = stock.map((stockServings) => ({ stockServings }));
            return onMenu === null ? [] : draftOffer(sake.id, { onMenu, items });
          });
          const verdicts = listings.flatMap(({ sake, stars }) => (stars ? { sake, stars } : []));
          const left = listings.filter(
            ({ sake, onMenu, stock }) => onMenu && stock.includes(1) && !sake.archived,
          );

          const wish = { taste: tasteOf(answers, verdicts)!, food, verdicts };
          const offered = suggestFrom(
            listings.map(({ sake }) => sake),
            wish,
            offers,
          ).map(({ sake }) => sake);

          expect(left.map(({ sake }) => sake)).toEqual(expect.arrayContaining(offered));
          expect(new Set(offered).size).toBe(Math.min(3, left.length));
        },
      ),
    );
  });

  it('come closest first, and say how close each is', () => {
    const suggestions = suggestFrom([at(1, 5), at(2, 2), at(3, 2), at(4, 2)], WISH);
    expect(suggestions).toMatchObject([
      { sake: { id: '4/2' }, reasons: [{ kind: 'onTarget' }] },
      { sake: { id: '3/2' }, reasons: [{ kind: 'near' }] },
      { sake: { id: '2/2' }, reasons: [{ kind: 'nearestLeft' }] },
    ]);
  });

  it('use a flavour estimated from SMV and acidity, and claim none that is unknown', () => {
    const estimated = at(null, null, { id: 'estimated', smv: 8, acidity: 1.3 });
    expect(suggestFrom([at(null, null), estimated], WISH)).toMatchObject([
      { sake: estimated, reasons: [{ kind: 'onTarget' }] },
      { reasons: [{ kind: 'unmapped' }] },
    ]);
  });

  it('let the aroma or the food decide between neighbours, but never outweigh the opposite taste', () => {
    const both: Partial<Sake> = { designation: 'ginjo', pairings: ['cheese'] };
    const sakes = [
      at(4, 2),
      at(5, 1, { designation: 'ginjo' }),
      at(5, 2, { pairings: ['cheese'] }),
      at(1, 5, both),
    ];
    expect(picks(sakes)).toEqual(['5/1', '4/2', '5/2']);
    expect(picks(sakes, { food: 'cheese' })).toEqual(['5/2', '5/1', '4/2']);
  });

  it('put a sake that the guest disliked last', () => {
    const disliked = at(4, 2);
    expect(picks([disliked, at(1, 5)], { verdicts: [{ sake: disliked, stars: 2 }] })).toEqual(['1/5', '4/2']);
  });

  it('name a similar sake that the guest enjoyed', () => {
    const verdict = { sake: at(5, 2), stars: 5 };
    const [first] = suggestFrom([at(4, 2)], { ...WISH, verdicts: [{ sake: at(1, 1), stars: 5 }, verdict] });
    expect(first?.reasons).toContainEqual({ kind: 'likeEnjoyed', verdict });
  });
});

describe('a guest’s taste', () => {
  const sweetTooth = [
    { sake: at(5, 1), stars: 1 },
    { sake: at(1, 5), stars: 5 },
    { sake: at(4, 2), stars: 1 },
    { sake: at(2, 4), stars: 5 },
    { sake: at(2, 5), stars: 4 },
    { sake: at(1, 4), stars: 5 },
    { sake: at(4, 4), stars: 2 },
    { sake: at(2, 2), stars: 2 },
  ];

  it('is unknown without answers until three sakes on the map are rated', () => {
    expect(tasteOf(null, [...sweetTooth.slice(0, 2), { sake: at(null, 3), stars: 5 }])).toBeNull();
    expect(leaningOf(tasteOf(null, sweetTooth.slice(0, 3))!.spot)).toEqual({
      sweetness: 'sweet',
      body: 'rich',
    });
  });

  it('is exactly what was answered before any rating', () => {
    fc.assert(
      fc.property(anyAnswers, (answers) => {
        const { spot, character } = tasteOf(answers, [])!;
        expect({ ...leaningOf(spot), character }).toEqual(answers);
      }),
    );
  });

  it('survives one lukewarm glass, and gives way to many ratings', () => {
    const afterOne = tasteOf(DRY_AND_LIGHT, [{ sake: at(4, 2), stars: 3 }])!;
    expect({ ...leaningOf(afterOne.spot), character: afterOne.character }).toEqual(DRY_AND_LIGHT);

    const afterMany = tasteOf(DRY_AND_LIGHT, sweetTooth)!;
    expect(leaningOf(afterMany.spot)).toEqual({ sweetness: 'sweet', body: 'rich' });
    expect(afterMany.character).toBeNull();
  });

  it('stays on the map however many ratings contradict each other', () => {
    const anyVerdicts = fc.array(fc.record({ sake: anySake, stars: oneToFive }), {
      maxLength: 90,
      size: 'max',
    });
    fc.assert(
      fc.property(anyAnswers, anyVerdicts, (answers, verdicts) => {
        const { sweetDry, lightRich } = tasteOf(answers, verdicts)!.spot;
        expect(Math.min(sweetDry, lightRich)).toBeGreaterThan(0.999);
        expect(Math.max(sweetDry, lightRich)).toBeLessThan(5.001);
      }),
      { numRuns: 50 },
    );
  });
});

it('groups tried sakes by flavour and style, and counts those with no place on the map', () => {
  const tried = [at(4, 2, { designation: 'junmai_ginjo' }), at(4, 2), at(1, 5), at(null, 2)];
  expect(exploredBy(tried.map((sake) => ({ sake, prefecture: null })))).toEqual({
    clusters: [
      { spot: { sweetDry: 4, lightRich: 2 }, sakes: tried.slice(0, 2) },
      { spot: { sweetDry: 1, lightRich: 5 }, sakes: [tried[2]] },
    ],
    unmapped: 1,
    styles: { junmai: 0, ginjo: 1, daiginjo: 0, honjozo: 0, other: 3 },
    prefectures: {},
  });
});

it('claims to know no taste from dislikes alone', () => {
  const verdicts = [at(1, 1), at(3, 3), at(5, 5)].map((sake) => ({ sake, stars: 1 }));
  expect(tasteOf(null, verdicts)).toBeNull();
  expect(tasteOf(null, [{ sake: at(5, 1), stars: 4 }, ...verdicts])).toMatchObject({ ratings: 4 });
});
