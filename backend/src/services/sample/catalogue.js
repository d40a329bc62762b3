import {between, chance} from './chance.js';

// Invented brands: [name, best month, how seasonal, price of a unit, unit, items].
// prettier-ignore
const BRANDS = [
  ['Ember Roast', 11, 0.15, 118, 'case', 'Espresso beans 1 kg|House blend 1 kg|Decaf beans 500 g|Single-origin Ethiopia 500 g|Single-origin Colombia 500 g|Filter coffee 250 g|Cold brew 1 l|Coffee capsules'],
  ['Leafline', 1, 0.35, 46, 'case', 'Breakfast tea|Earl Grey|Green sencha|Jasmine pearls|Peppermint tea|Chamomile tea|Chai concentrate 1 l|Matcha 100 g'],
  ['Sunpress', 6, 0.2, 92, 'case', 'Extra virgin olive oil 750 ml|Olive oil 5 l|Balsamic vinegar 500 ml|Green olives 1 kg|Sun-dried tomatoes 1 kg|Basil pesto 500 g|Truffle oil 250 ml|Capers 700 g'],
  ['Brightwater', 7, 0.65, 31, 'tray', 'Sparkling water 330 ml|Still water 750 ml|Cloudy lemonade|Ginger beer|Tonic water|Blood orange soda|Peach iced tea|Elderflower pressé'],
  ['Cocoa Lane', 12, 0.7, 74, 'box', 'Dark chocolate 70%|Milk chocolate bars|Drinking chocolate 2 kg|Salted caramel truffles|Praline gift box|Baking chocolate 2.5 kg|Chocolate almonds|Cocoa powder 1 kg'],
  ['Old Mill Pantry', 10, 0.15, 39, 'case', 'Bread flour 16 kg|Bronze-cut penne|Linguine|Arborio rice 5 kg|Rolled oats 5 kg|Honey granola|Sourdough crackers|Polenta 1 kg'],
  ['Meadowgate', 12, 0.25, 104, 'case', 'Aged cheddar 2.5 kg|Brie wheel 1 kg|Goat cheese log|Cultured butter 250 g|Mozzarella 125 g|Blue cheese 1.5 kg|Crème fraîche 1 kg|Greek-style yoghurt 5 kg'],
  ['Orchard Row', 9, 0.3, 43, 'case', 'Fig jam|Strawberry preserve|Orange marmalade|Wildflower honey|Apple juice 1 l|Onion chutney|Maple syrup 1 l|Almond butter'],
  ['Polar Spoon', 7, 0.8, 58, 'tub', 'Vanilla gelato 5 l|Pistachio gelato 5 l|Chocolate gelato 5 l|Lemon sorbet 5 l|Mango sorbet 5 l|Hazelnut gelato 5 l|Frozen yoghurt 5 l|Coconut ice 5 l'],
  ['Tidemark', 4, 0.2, 126, 'case', 'Smoked salmon 500 g|Anchovy fillets|Tuna in olive oil|Sardines|Smoked mackerel|Sea salt flakes|Crab meat 450 g|Lobster bisque 800 g'],
];

export const ITEMS = BRANDS.flatMap(
  ([brand, bestMonth, swing, price, unit, names], brandIndex) =>
    names.split('|').map((description, index) => {
      const id = (brandIndex + 1) * 100 + index + 1;
      return {
        id,
        sku: `${brand.slice(0, 3).toUpperCase()}-${id}`,
        description,
        brand,
        brandIndex,
        unit,
        bestMonth,
        swing,
        popularity: 1 / (1 + index / 3),
        listPrice: price * (0.7 + 0.6 * chance(1, id)),
        costShare: 0.6 + 0.2 * chance(2, id),
        comesAndGoes: index >= 6,
      };
    }),
);

const PRICE_LIST_YEAR = 2025;

// `month` is a month's number, as in common/days.js. Prices rise each January.
export const priceCents = (item, month) =>
  5 *
  Math.round(
    20 * item.listPrice * 1.035 ** (Math.floor(month / 12) - PRICE_LIST_YEAR),
  );

// Two brands are on promotion each month.
export const discount = (item, month) =>
  (item.brandIndex + month * 2) % 5 === 0 ? between(2, 4, 3, month) * 0.05 : 0;

// Each brand's last items are listed for two years, and then rest for over one.
export function demand(item, month) {
  if (item.comesAndGoes && (month + between(0, 41, 4, item.id)) % 42 >= 24) {
    return 0;
  }
  const monthsFromBest = (month % 12) + 1 - item.bestMonth;
  const season = 1 + item.swing * Math.cos((monthsFromBest * Math.PI) / 6);
  return item.popularity * season * (1 + 3 * discount(item, month));
}
