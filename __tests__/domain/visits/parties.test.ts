import { DEFAULT_SETTINGS } from '../../../domain/bar/records';
import { startVisit } from '../../../domain/visits/lifecycle';
import { companionsOf, partiesOf } from '../../../domain/visits/parties';
import { FRIDAY_EVENING, placedOrder, served } from '../../support/orders';

test('past the cut-off the seat is free and the debt is still listed', () => {
  const arrival = { id: 'visit', userId: 'aoi', guestName: 'Aoi', seat: 'A', firstVisit: false };
  const visit = startVisit(arrival, DEFAULT_SETTINGS, FRIDAY_EVENING);
  const floorAt = (now: number) => partiesOf([visit], [served(placedOrder())], ['A', 'B'], now);
  const owing = [{ guestName: 'Aoi', tab: { dueJpy: 880 } }];
  expect(floorAt(visit.endsAt - 1)).toMatchObject({ present: owing, gone: [], freeSeats: ['B'] });
  expect(floorAt(visit.endsAt)).toMatchObject({ present: [], gone: owing, freeSeats: ['A', 'B'] });
});

test('whoever ordered nothing leaves with their table, once all of it is settled', () => {
  const visits = Object.entries({ aoi: 'A', ren: 'A', mio: 'A', stranger: 'B' }).map(([id, seat]) =>
    startVisit({ id, userId: id, guestName: id, seat, firstVisit: false }, DEFAULT_SETTINGS, FRIDAY_EVENING),
  );
  const orders = ['aoi', 'ren'].map((userId) => ({ ...served(placedOrder()), userId }));
  const { present } = partiesOf(visits, orders, ['A', 'B'], FRIDAY_EVENING);
  expect(companionsOf(present, orders)).toMatchObject([{ holderId: 'mio' }]);
  expect(companionsOf(present, orders.slice(1))).toEqual([]);
});
