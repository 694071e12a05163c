import { buildCategory, buildLocation } from '@pinfold/test/builders';
import fc from 'fast-check';
import { UNCATEGORIZED } from '../model';
import { searchLocations } from './searchLocations';

const BARS = buildCategory({ name: 'Wine bars', isVisibleOnMap: false });

function findNames(query, ...fieldSets) {
  const locations = fieldSets.map((fields) => buildLocation(fields));
  return searchLocations(locations, [BARS, UNCATEGORIZED], query).map(({ name }) => name);
}

it.each([
  ['name', 'SOTTO', {}],
  ['address', 'calcada', { address: 'Calçada do Combro 31' }],
  ['infoText', 'tarts', { infoText: 'Open late.\nCustard tarts at ten' }],
  ['hidden category', 'wine', { categoryId: BARS.id }],
  ['deleted category, as Uncategorised', 'uncat', { categoryId: 'deleted' }],
])('finds a location by its %s', (_field, query, fields) => {
  expect(findNames(query, { name: 'Sotto', ...fields })).toEqual(['Sotto']);
});

it('finds words in any order and in different fields', () => {
  const fields = { name: 'Sotto', address: 'Lisbon', categoryId: BARS.id };

  expect(findNames('lisbon, wine sot', fields)).toEqual(['Sotto']);
});

it('requires every word', () => {
  expect(findNames('harbour wall', { name: 'Harbour Café' })).toEqual([]);
});

it.each([
  ['タワー', '東京タワー'],
  ['博物', '故宫博物院'],
  ['bahnhof', 'Hauptbahnhof'],
  ['second-hand', 'Second hand maps'],
  ['st. john', 'St John'],
  ['🍕', 'Best slice 🍕'],
])('finds %s in %s', (query, name) => {
  expect(findNames(query, { name })).toEqual([name]);
});

it('treats B&B as one word', () => {
  expect(findNames('b&b', { name: 'Bar' }, { name: 'Cliff B&B' })).toEqual(['Cliff B&B']);
});

it('orders by where the word was found', () => {
  const fieldSets = [
    { name: 'Bar' },
    { name: 'Bar Sotto' },
    { name: 'Barber' },
    { name: 'Rhubarb bar' },
    { name: 'In category', categoryId: BARS.id },
    { name: 'Zanzibar' },
    { name: 'In address', address: '1 Barn Lane' },
    { name: 'In note', infoText: 'Has a bar' },
    { name: 'Inside a word of the note', infoText: 'Rhubarb' },
  ];

  expect(findNames('bar', ...fieldSets.toReversed())).toEqual(fieldSets.map(({ name }) => name));
});

it('keeps the input order of equal matches', () => {
  expect(findNames('par', { name: 'Parking' }, { name: 'Park' })).toEqual(['Parking', 'Park']);
});

it.each(['', '  ', '’', '.*', '['])('finds nothing for %j', (query) => {
  expect(findNames(query, { name: 'Harbour Café' })).toEqual([]);
});

it('finds any location by its own name', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (suffix) => {
      const name = `a${suffix}`;
      expect(findNames(name, { name })).toEqual([name]);
    }),
    { seed: 1 },
  );
});
