import { getAddressFields } from './addressFields';

it.each([
  ['Harbour Café', 'Rua do Cais 14, Lisbon', 'Rua do Cais 14, Lisbon'],
  ['Rua do Cais 14', 'Lisbon, Portugal', 'Rua do Cais 14, Lisbon, Portugal'],
  ['Rua do Cais', 'Lisbon, Portugal', 'Rua do Cais, Lisbon, Portugal'],
  ['Portugal', '', 'Portugal'],
])('joins title %j and subtitle %j to the address %j', (title, subtitle, address) => {
  expect(getAddressFields(title, subtitle)).toEqual({ name: title, address });
});

it('shortens a title to the maximum length of a name', () => {
  expect(getAddressFields('a'.repeat(200), '').name).toHaveLength(120);
});
