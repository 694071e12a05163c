import type { CategoryFields, LocationFields } from '@pinfold/domain';
import type { CoverName } from './coverArt';

type Details = Partial<LocationFields> & { cover?: CoverName };
export type DemoLocation = [
  name: string,
  street: string,
  latitude: number,
  longitude: number,
  details?: Details,
];

interface DemoGroup {
  category: Partial<CategoryFields> | null;
  locations: DemoLocation[];
}

const isFavorite = true;

/** The streets are real; the businesses and their contact details are invented. */
export const DEMO_GROUPS: DemoGroup[] = [
  {
    category: { name: 'Cafés', iconKey: 'coffee', colorHex: '#D96C0B' },
    locations: [
      [
        'Drawbridge Coffee',
        '72 E Wacker Dr',
        41.8872,
        -87.6256,
        {
          cover: 'coffee',
          isFavorite,
          homepage: 'https://drawbridge.example',
          phone: '+1 312 555 0142',
          email: 'hello@drawbridge.example',
          infoText: 'Ask for the table by the window. The cardamom buns come out warm at ten.',
        },
      ],
      ['Little Wren', '1035 W Randolph St', 41.8842, -87.6535, { isFavorite }],
      ['Café Almendra', '1314 W 18th St', 41.858, -87.6594, { cover: 'tea' }],
      ['Third Rail Espresso', '214 S Wabash Ave', 41.879, -87.6263],
      ['Morning Paper', '1432 N Wells St', 41.9085, -87.6348, { phone: '+1 312 555 0117' }],
      ['Kettle & Crumb', '731 S Dearborn St', 41.8727, -87.629],
      ['Foxglove Tea Room', '845 W Armitage Ave', 41.918, -87.6504],
      [
        'Slow Pour',
        '1540 W Chicago Ave',
        41.8962,
        -87.6664,
        { infoText: 'No laptops on Sundays.' },
      ],
      ['The Proofing Drawer', '358 W Ontario St', 41.8933, -87.6383],
      ['Two Sparrows Bakery', '1220 W Taylor St', 41.8695, -87.6576],
      ['Night Owl Roasters', '1562 N Milwaukee Ave', 41.9098, -87.6765],
    ],
  },
  {
    category: { name: 'Viewpoints', iconKey: 'mountain', colorHex: '#2E9447' },
    locations: [
      [
        'Skyline steps',
        '1300 S Lake Shore Dr',
        41.8668,
        -87.6125,
        {
          cover: 'skylineAtDusk',
          isFavorite,
          infoText:
            'Best an hour before sunset. Bring a jacket: the wind comes straight off the lake.',
        },
      ],
      ['End of the pier', '600 E Grand Ave', 41.8917, -87.6035, { cover: 'sailboat' }],
      ['River bend bench', '350 N Orleans St', 41.8882, -87.6374],
      [
        'Sunrise breakwater',
        '1600 N Lake Shore Dr',
        41.9135,
        -87.6245,
        { cover: 'sunrise', isFavorite },
      ],
      ['Train-spotting bridge', '400 W Roosevelt Rd', 41.8673, -87.6368],
      ['Car park roof, level 9', '181 N Franklin St', 41.8852, -87.6351],
      ['Old signal tower', '300 W 18th St', 41.8578, -87.6348],
      ['Goose Island footbridge', '1100 W North Ave', 41.9105, -87.6556],
    ],
  },
  {
    category: { name: 'Dinner', iconKey: 'restaurant', colorHex: '#D93A3A' },
    locations: [
      [
        'Nonna’s Deep Dish',
        '615 N State St',
        41.893,
        -87.628,
        {
          cover: 'pizza',
          isFavorite,
          homepage: 'https://nonnas.example/menu',
          phone: '+1 312 555 0168',
          infoText: 'Order when you sit down; it takes 45 minutes.',
        },
      ],
      [
        'Ember & Oak',
        '905 W Fulton Market',
        41.8866,
        -87.65,
        { homepage: 'https://ember.example' },
      ],
      ['Taquería La Jacaranda', '1725 S Racine Ave', 41.8585, -87.6564, { isFavorite }],
      ['Golden Carp Dumplings', '2140 S Archer Ave', 41.8538, -87.6337],
      ['Olive Street Taverna', '310 S Halsted St', 41.8775, -87.6473],
      ['Paper Lantern Ramen', '1482 N Milwaukee Ave', 41.9083, -87.6745],
      ['The Smelt Shack', '1052 N Elston Ave', 41.9015, -87.6603, { infoText: 'Cash only.' }],
      ['Saffron House', '1330 S Michigan Ave', 41.8648, -87.6242],
      ['Chez Mirabelle', '24 E Division St', 41.904, -87.6277],
      ['Pierogi Corner', '1901 W Chicago Ave', 41.8958, -87.6747],
      ['Blue Plate Diner', '565 W Jackson Blvd', 41.8779, -87.6422],
    ],
  },
  {
    category: { name: 'Parks', iconKey: 'park', colorHex: '#0E8F8F' },
    locations: [
      [
        'Lily pond boardwalk',
        '1900 N Stockton Dr',
        41.9172,
        -87.6335,
        { cover: 'park', isFavorite },
      ],
      ['Rose garden lawn', '400 S Columbus Dr', 41.8772, -87.6192],
      ['Prairie loop', '1520 S Linn White Dr', 41.8598, -87.6083, { cover: 'parkInAutumn' }],
      ['Chess tables', '901 N Clark St', 41.8993, -87.6306],
      ['Picnic hill', '1501 W Randolph St', 41.8838, -87.6649],
      ['Willow landing', '1700 S Wentworth Ave', 41.8597, -87.6333],
      ['Pocket orchard', '115 S Sangamon St', 41.8798, -87.6503],
      ['Dog beach', '500 N Lake Shore Dr', 41.8938, -87.6128],
    ],
  },
  {
    category: { name: 'Museums', iconKey: 'museum', colorHex: '#8450D8' },
    locations: [
      [
        'Museum of Lake Weather',
        '220 E Chicago Ave',
        41.8971,
        -87.6213,
        {
          cover: 'museum',
          homepage: 'https://lakeweather.example',
          infoText: 'Free on Tuesday evenings.',
        },
      ],
      ['Letterpress Hall', '610 S Michigan Ave', 41.874, -87.6246, { isFavorite }],
      ['Gallery Nineteen', '300 W Superior St', 41.8957, -87.636, { cover: 'gallery' }],
      ['Streetcar Barn', '1440 W Hubbard St', 41.89, -87.6638],
      ['Neon Sign Archive', '1932 S Halsted St', 41.8556, -87.6466],
      ['The Map Room', '1610 N Clark St', 41.9118, -87.632],
      ['Bricklayers’ House', '1800 S Prairie Ave', 41.8577, -87.6209],
    ],
  },
  {
    category: { name: 'Live music', iconKey: 'music', colorHex: '#2F6FE0' },
    locations: [
      [
        'The Blue Hour',
        '59 W Hubbard St',
        41.8899,
        -87.6303,
        { cover: 'skylineAtNight', isFavorite },
      ],
      ['Upright & Brush', '806 S Plymouth Ct', 41.8715, -87.6287],
      ['Boiler Room Ballroom', '1354 W Wabansia Ave', 41.9137, -87.6625],
      ['Velvet Cellar', '1200 W Randolph St', 41.8846, -87.6572],
      ['Accordion Club', '1035 N Western Ave', 41.9006, -87.6867],
      ['Bandshell on the green', '201 E Randolph St', 41.8833, -87.6219],
    ],
  },
  {
    category: { name: 'Bookshops', iconKey: 'book', colorHex: '#DB3F83', isVisibleOnMap: false },
    locations: [
      ['Second-hand maps', '410 S Michigan Ave', 41.8764, -87.6246, { cover: 'books' }],
      ['Dog-Ear Books', '1564 N Damen Ave', 41.9101, -87.6777],
      ['Marginalia', '714 S Dearborn St', 41.8731, -87.6294, { isFavorite }],
      ['Librería El Faro', '1443 W 18th St', 41.8577, -87.6632],
      ['Panel & Gutter Comics', '651 W Lake St', 41.8855, -87.6447],
      ['The Last Chapter', '2013 N Sedgwick St', 41.9187, -87.6386],
    ],
  },
  {
    category: null,
    locations: [
      ['Mural under the tracks', '1000 W 16th St', 41.86, -87.6514],
      ['Bike repair stand', '480 N Milwaukee Ave', 41.8908, -87.6472],
      ['Saturday flower stall', '50 W Division St', 41.9039, -87.6305],
    ],
  },
];
