import { createGlyph } from './createGlyph';

// Common kinds of place for which Lucide has no glyph.

export const Barbecue = createGlyph(
  'M4 9h16a8 7 0 0 1-16 0zM9 16l-3 6M15 16l3 6',
  'M8 3v2M12 2v3M16 3v2',
);
export const Cabin = createGlyph(
  'M2 11l10-8 10 8M5 9v12h14V9',
  'M5 13h14M5 17h5M14 17h5M10 21v-8M14 21v-8',
);
export const Cave = createGlyph('M2 20l2-9 5-6 6-1 5 7 2 9z', 'M8 20v-4a4 4 0 0 1 8 0v4');
export const Climber = createGlyph(
  'M21 2l-2 7 2 5-1 8',
  'M7 5a1 1 0 1 0 2 0 1 1 0 1 0-2 0',
  'M16 4l-3 4-4 1-4 3M9 9l1 5 5 1 1 4M10 14l-1 4-3 4',
);
export const DivingMask = createGlyph(
  'M4 6h10a2 2 0 0 1 2 2v3a3 3 0 0 1-3 3h-1l-3-3-3 3H5a3 3 0 0 1-3-3V8a2 2 0 0 1 2-2z',
  'M21 3v13a5 5 0 0 1-5 5h-3a4 4 0 0 1-4-3',
);
export const Fountain = createGlyph(
  'M12 15V7a4 4 0 0 0-8 0M12 7a4 4 0 0 1 8 0M4 11h.01M20 11h.01M8 10h.01M16 10h.01',
  'M3 15h18a6 6 0 0 1-6 6H9a6 6 0 0 1-6-6z',
);
export const Hiker = createGlyph(
  'M12 4a1 1 0 1 0 2 0 1 1 0 1 0-2 0',
  'M12 8l-1 6 3 3v4M11 14l-4 7M12 8l3 3h4M19 8v13',
  'M8.5 7.5 6 7l-1 5 2.5.5z',
);
export const HotSpring = createGlyph(
  'M3.5 14.5c-1 .7-1.5 1.4-1.5 2.2C2 19 6.5 21 12 21s10-2 10-4.3c0-.8-.5-1.5-1.5-2.2',
  'M7.5 5c-2 3 2 6 0 9M12 3c-2 4 2 8 0 12M16.5 5c-2 3 2 6 0 9',
);
export const Mushroom = createGlyph(
  'M3 12a9 9 0 0 1 18 0 1 1 0 0 1-1 1H4a1 1 0 0 1-1-1zM9 8h.01M15 9h.01',
  'M10 13l-1 6a2 2 0 0 0 2 2h2a2 2 0 0 0 2-2l-1-6',
);
export const Obelisk = createGlyph('M9 17l1-12 2-3 2 3 1 12', 'M7 21v-4h10v4M4 21h16');
export const Pagoda = createGlyph(
  'M12 2c-1 3-4 5-7 5h14c-3 0-6-2-7-5z',
  'M8 7c0 4-3 7-6 7h20c-3 0-6-3-6-7',
  'M6 14v7h12v-7M12 21v-3',
);
export const PicnicTable = createGlyph('M5 6h14M9 6 5 19M15 6l4 13M2 13h20');
export const Ruins = createGlyph('M2 21h20M5 21V7M10 21V7M3 7h9V3H3z', 'M15 21v-9l2 2 3-3v10');
export const Skateboard = createGlyph(
  'M2 8c1 2 2 3 4 3h12c2 0 3-1 4-3',
  'M5 16a2 2 0 1 0 4 0 2 2 0 1 0-4 0M15 16a2 2 0 1 0 4 0 2 2 0 1 0-4 0',
);
export const Skier = createGlyph(
  'M17 4a1 1 0 1 0 2 0 1 1 0 1 0-2 0',
  'M10 18l3-4-4-3 5-4 2 4 3 1M4 4l6 2.5',
  'M3 15l14 6c1.5.6 3 .3 4-1',
);
export const SoccerBall = createGlyph(
  'M2 12a10 10 0 1 0 20 0 10 10 0 1 0-20 0',
  'M12 7.5l4.3 3.1-1.7 5H9.4l-1.7-5z',
  'M12 7.5V2M16.3 10.6l5.2-1.7M14.6 15.6l3.3 4.5M9.4 15.6l-3.3 4.5M7.7 10.6 2.5 8.9',
);
export const Stadium = createGlyph(
  'M2 12a10 3 0 1 0 20 0 10 3 0 1 0-20 0v7a10 3 0 0 0 20 0v-7M12 22v-3',
  'M6 9V2l3 1.5L6 5M17 9V2l3 1.5L17 5',
);
export const StarOfDavid = createGlyph('M12 2l8.7 15H3.3z', 'M12 22 3.3 7h17.4z');
export const Sushi = createGlyph(
  'M3 8a9 5 0 1 0 18 0 9 5 0 1 0-18 0v8a9 5 0 0 0 18 0V8',
  'M9 8a3 1 0 1 0 6 0 3 1 0 1 0-6 0',
);
export const Swing = createGlyph('M2 21 5 4h14l3 17', 'M9.5 4v12M14.5 4v12M8 16h8');
export const Teapot = createGlyph(
  'M7 9h10l1 7a4 4 0 0 1-4 4h-4a4 4 0 0 1-4-4z',
  'M8.5 9a3.5 3 0 0 1 7 0M12 6V4',
  'M6 16c-3-1-2-5-4-7M17.5 11H19a2.7 2.7 0 0 1 0 5.5h-1',
);
export const Torii = createGlyph('M2 4c6 2 14 2 20 0M4 11h16', 'M7 5.5 6 21M17 5.5 18 21M12 6v5');
export const Waterfall = createGlyph(
  'M3 4h10a5 5 0 0 1 5 5v7M3 4a5 5 0 0 1 5 5v7M8 4a5 5 0 0 1 5 5v5',
  'M2 20q2.5 2 5 0t5 0 5 0 5 0',
);
