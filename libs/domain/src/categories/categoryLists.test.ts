import { UNCATEGORIZED } from '../model';
import { addRecentCategoryId, partitionByRecency, searchCategories } from './categoryLists';

function buildCategories(...names: string[]) {
  return names.map((name) => ({ ...UNCATEGORIZED, id: name, name }));
}

describe('addRecentCategoryId', () => {
  it('moves a known id to the front', () => {
    expect(addRecentCategoryId(['a', 'b', 'c'], 'c')).toEqual(['c', 'a', 'b']);
  });

  it('drops the oldest of six ids', () => {
    expect(addRecentCategoryId(['a', 'b', 'c', 'd', 'e'], 'f')).toEqual(['f', 'a', 'b', 'c', 'd']);
  });
});

describe('partitionByRecency', () => {
  it('lists the recent categories in the order of recentIds, apart from the others', () => {
    expect(partitionByRecency(buildCategories('a', 'b', 'c', 'd'), ['c', 'a'])).toEqual({
      recentCategories: buildCategories('c', 'a'),
      otherCategories: buildCategories('b', 'd'),
    });
  });

  it('ignores the id of a deleted category', () => {
    expect(partitionByRecency(buildCategories('a'), ['deleted']).recentCategories).toEqual([]);
  });
});

describe('searchCategories', () => {
  const categories = buildCategories('Street art', 'Cafés', 'Art', 'Музеи');

  it.each([
    [' CAFE ', 'Cafés'],
    ['муз', 'Музеи'],
  ])('matches %j to %s', (query, expectedName) => {
    expect(searchCategories(categories, query)).toEqual(buildCategories(expectedName));
  });

  it('ranks a name that starts with the query first', () => {
    expect(searchCategories(categories, 'art')).toEqual(buildCategories('Art', 'Street art'));
  });
});
