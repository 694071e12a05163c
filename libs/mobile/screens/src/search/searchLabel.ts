export const SEARCH_LABEL = 'Search places or addresses';
