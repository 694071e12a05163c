import { buildLocation } from '@pinfold/test/builders';
import { getInfoTextExcerpt } from './infoTextExcerpt';

function getExcerpt(infoText, query) {
  return getInfoTextExcerpt(buildLocation({ name: 'Grilled sardines', infoText }), query);
}

it('returns the whole text when the match is near its start', () => {
  expect(getExcerpt('two streets up from the harbour', 'harb')).toBe(
    'two streets up from the harbour',
  );
});

it('starts at a word shortly before a late match', () => {
  const infoText = 'Ask for the table by the window.\nThe custard tarts come out warm.';

  expect(getExcerpt(infoText, 'tarts')).toBe('…The custard tarts come out warm.');
});

it('locates the match after characters whose folded length differs', () => {
  expect(getExcerpt(`${'Große Straße '.repeat(20)}Café`, 'cafe')).toBe('…Große Straße Café');
});

it('keeps fewer wide characters before the match', () => {
  expect(getExcerpt('駅から歩いて五分のところにある小さな喫茶店', '喫茶')).toBe(
    '…にある小さな喫茶店',
  );
});

it('returns null when the name has the word too', () => {
  expect(getExcerpt('The best sardines', 'sardines')).toBeNull();
});

it('returns null without an info text', () => {
  expect(getExcerpt(null, 'dinner')).toBeNull();
});
