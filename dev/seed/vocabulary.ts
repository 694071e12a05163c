import type { Coordinates } from '@pinfold/domain';

export interface City extends Coordinates {
  name: string;
  nameWords: string[];
  kinds: string[];
  streets: string[];
}

function splitList(text: string): string[] {
  return text.split(/,\s*/);
}

const ENGLISH_WORDS = {
  nameWords: splitList(`Amber, Birch, Copper, Driftwood, Ember, Foxglove, Granite, Harbour, Indigo,
    Juniper, Kestrel, Lantern, Marigold, Northside, Orchard, Prairie, Quarry, Riverbend, Saffron,
    Thistle, Union, Velvet, Willow, Yarrow, Zephyr`),
  kinds: splitList(`Café, Bakery, Books, Diner, Gallery, Garden, Lookout, Market, Museum, Pier,
    Records, Tavern, Theatre, Trail`),
  streets: splitList('Clark St, Halsted St, Lake St, Milwaukee Ave, Queen St, Wells St'),
};

export const CHICAGO: City = {
  name: 'Chicago',
  latitude: 41.885,
  longitude: -87.68,
  ...ENGLISH_WORDS,
};

export const WORLD_CITIES: City[] = [
  { name: 'London', latitude: 51.507, longitude: -0.128, ...ENGLISH_WORDS },
  { name: 'Sydney', latitude: -33.88, longitude: 151.15, ...ENGLISH_WORDS },
  { name: 'Nairobi', latitude: -1.286, longitude: 36.817, ...ENGLISH_WORDS },
  // Its locations lie on both sides of the antimeridian.
  { name: 'Taveuni', latitude: -16.83, longitude: 179.99, ...ENGLISH_WORDS },
  {
    name: 'São Paulo',
    latitude: -23.551,
    longitude: -46.633,
    nameWords: splitList('Açaí, Estação, Coração, Ipê, Maré, Paraíso, São João, Três Irmãs'),
    kinds: splitList('Padaria, Mirante, Livraria, Praça, Boteco'),
    streets: splitList('Rua Augusta, Rua da Consolação, Avenida Angélica'),
  },
  {
    name: 'München',
    latitude: 48.137,
    longitude: 11.575,
    nameWords: splitList('Brücken, Glöckl, Grüner, König, Löwen, Mühlen, Süßes, Weißer'),
    kinds: splitList('Bäckerei, Biergarten, Bücherei, Stüberl, Weiher'),
    streets: splitList('Müllerstraße, Türkenstraße, Gärtnerplatz'),
  },
  {
    name: 'Київ',
    latitude: 50.45,
    longitude: 30.523,
    nameWords: splitList('Затишна, Зелена, Золота, Стара, Сонячна, Тиха'),
    kinds: splitList('Кав’ярня, Книгарня, Пекарня, Галерея'),
    streets: splitList('Хрещатик, Ярославів Вал, Андріївський узвіз'),
  },
  {
    name: 'Αθήνα',
    latitude: 37.984,
    longitude: 23.728,
    nameWords: splitList('Αυλή, Ελιά, Ήλιος, Θάλασσα, Κήπος, Φεγγάρι'),
    kinds: splitList('Ταβέρνα, Καφενείο, Φούρνος, Μουσείο'),
    streets: splitList('Ερμού, Αιόλου, Σταδίου'),
  },
  {
    name: 'القاهرة',
    latitude: 30.044,
    longitude: 31.236,
    nameWords: splitList('النيل, الياسمين, القمر, النخيل, الشروق'),
    kinds: splitList('مقهى, مطعم, مكتبة, حديقة'),
    streets: splitList('شارع المعز, شارع التحرير'),
  },
  {
    name: '東京',
    latitude: 35.69,
    longitude: 139.7,
    nameWords: splitList('さくら, 青空, 月見, こもれび, 富士, ひだまり, 銀河'),
    kinds: splitList('喫茶店, ラーメン, 書店, 公園, 美術館'),
    streets: splitList('神宮前, 神楽坂, 下北沢'),
  },
];

export const NOTES = [
  'Go early: the queue starts at nine.',
  'Cash only. Closed on Mondays.',
  'Ask for the table by the window, and leave room for the lemon tart.',
  'Best light an hour before sunset 🌇',
  'The entrance is round the back, past the bicycle racks.\nRing twice.',
  'Crème brûlée à ne pas manquer.',
  'Schöne Aussicht, im Frühling am besten.',
  'Найкраща кава в місті.',
  'Ωραία θέα το βράδυ.',
  'مكان هادئ في الصباح',
  '窓際の席がおすすめ。',
];

export const ICON_KEY_BY_CATEGORY_NAME = {
  Architecture: 'architecture',
  Bakeries: 'bakery',
  Beaches: 'beach',
  Breakfast: 'breakfast',
  Breweries: 'brewery',
  Bridges: 'bridge',
  Campsites: 'camping',
  Castles: 'castle',
  Cinemas: 'cinema',
  Climbing: 'climbing',
  Cocktails: 'cocktail',
  Crêperies: 'dessert',
  Cycling: 'cycling',
  'Day trips': 'backpack',
  Ferries: 'ferry',
  Friends: 'friends',
  Galleries: 'gallery',
  Gardens: 'garden',
  Hikes: 'hiking',
  Hotels: 'hotel',
  'Ice cream': 'ice-cream',
  Jazz: 'music',
  Lakes: 'water',
  Libraries: 'library',
  Lunch: 'sandwich',
  Markets: 'market',
  Noodles: 'noodles',
  Picnics: 'picnic',
  Pizza: 'pizza',
  Playgrounds: 'playground',
  'Record shops': 'records',
  Rooftops: 'terrace',
  Saunas: 'sauna',
  'Street art': 'street-art',
  Swimming: 'swimming',
  Tea: 'tea',
  Theatres: 'theater',
  Vintage: 'vintage',
  Музеї: 'museum',
  温泉: 'hot-spring',
};
