import { createCategoryFormSchema } from './categoryFields';

function getNameError(name) {
  const result = createCategoryFormSchema(['Cafés']).safeParse({
    name,
    iconKey: 'pin',
    colorHex: '#2E9447',
  });
  return result.error?.issues[0].message;
}

it.each(['cafés', ' CAFÉS ', 'Cafe\u0301s'])('rejects %j as a duplicate of "Cafés"', (name) => {
  expect(getNameError(name)).toBe('You already have a category with this name');
});

it('reserves Uncategorised in any case', () => {
  expect(getNameError(' uncategorised')).toMatch(/is kept for places without a category/);
});

it('treats invisible characters as a missing name', () => {
  expect(getNameError('\u200B ')).toBe('Give the category a name');
});

it('accepts an unused name', () => {
  expect(getNameError('Viewpoints')).toBeUndefined();
});
