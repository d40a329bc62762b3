import {between, chance} from './chance.js';

const AREAS = ['North', 'Harbour', 'Old Town', 'East', 'Lakeside', 'South'];

export const REPS = [1.25, 1.1, 1, 0.95, 0.9, 0.85, 0.75].map(
  (orderSize, index) => ({
    index,
    code: `R${index + 1}`,
    name: `Sample Rep ${index + 1}`,
    areas: [index, index + 1].map(area => AREAS[area % AREAS.length]),
    orderSize,
  }),
);

const PLACES = `Alder Street|Anchor|Beacon Hill|Birchwood|Blue Door|Bridge End
|Canal Side|Cedar Court|Clock Tower|Copper Kettle|Corner|Driftwood|Elm Park
|Fern Valley|Ferry Lane|Foxglove|Garden Gate|Golden Pear|Granary|Green Lantern
|Harbour View|Hazel Grove|Hillside|Ivy House|Juniper|Kingfisher|Lakeshore
|Lavender|Lighthouse|Linden Square|Little Acorn|Maple Leaf|Market Cross
|Mulberry|North Pier|Old Forge|Orchard Gate|Pepper Tree|Quayside|Red Barn
|Riverside|Rosemary|Saltmarsh|Silver Birch|Station Road|Stone Bridge|Sycamore
|Three Bells|Water Wheel|Wild Thyme|Willow Bank|Windmill|Woodland`.split(
  /\n?\|/,
);

// The two lengths have no common factor, so names repeat only after all are used.
const TRADES = `Café|Deli|Bistro|Grocers|Hotel|Bakery|Kitchen|Farm Shop
|Brasserie|Catering|Food Hall|Tea Rooms|Market|Inn`.split(/\n?\|/);

const BOOK_SIZE = 20;
const KEY_ACCOUNTS = 4;
const GENERATIONS = 5;

// A rep's book has a fixed number of places. When one customer's years in a
// place are over it is lost, and a new one is won. Key accounts stay longest.
function customerAt(rep, place, month) {
  const seat = place * REPS.length + rep.index;
  const stay =
    place < KEY_ACCOUNTS ? between(70, 140, 5, seat) : between(20, 60, 5, seat);
  const age = month + between(0, stay, 6, seat);
  const generation = Math.floor(age / stay) % GENERATIONS;
  const id = generation * BOOK_SIZE * REPS.length + seat;
  const trend = 1.6 * (chance(7, id) - 0.45);
  return {
    id,
    code: `C${1001 + id}`,
    name: `${PLACES[(id * 17) % PLACES.length]} ${TRADES[(id * 5) % TRADES.length]}`,
    area: rep.areas[place % 3 === 2 ? 1 : 0],
    size: (2.2 / (1 + place / 4)) * (1 + trend * ((age % stay) / stay - 0.5)),
  };
}

export const customersOf = (rep, month) =>
  Array.from({length: BOOK_SIZE}, (_, place) => customerAt(rep, place, month));

// A customer stocks a part of the range, and now and then takes up or drops an item.
export function stocks(customer, item, month) {
  const spell = between(18, 48, 8, customer.id, item.id);
  return chance(9, customer.id, item.id, Math.floor(month / spell)) < 0.22;
}
