import { openTab, pressButton, type Scene } from '../support';

export const scenes: Scene[] = [
  { name: 'last-added', device: { seed: 'demo' }, setUp: (page) => openTab(page, 'Last Added') },
  {
    name: 'detail-without-cover',
    device: { seed: 'demo' },
    setUp: async (page) => {
      await openTab(page, 'Favourites');
      await pressButton(page, /^Little Wren/);
    },
  },
];
