/** A fill, which is one color or a vertical gradient, and an SVG path in a 400 × 300 box. */
type Shape = [fill: string | [top: string, bottom: string], path: string];

const ART_WIDTH = 400;
const ART_HEIGHT = 300;

function traceRectangle(x: number, y: number, width: number, height: number): string {
  return `M${x} ${y}h${width}v${height}h${-width}z`;
}

function traceCircle(x: number, y: number, radius: number): string {
  return `M${x - radius} ${y}a${radius} ${radius} 0 1 1 0 .01z`;
}

function repeatPath(count: number, tracePath: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => tracePath(index)).join('');
}

const BACKGROUND = traceRectangle(0, 0, ART_WIDTH, ART_HEIGHT);
const WATER = traceRectangle(0, 215, ART_WIDTH, 85);
const REFLECTION = repeatPath(5, (row) =>
  traceRectangle(232 + row * 7, 224 + row * 13, 76 - row * 14, 3),
);

function composeSkyline(sky: Shape[0], farColor: string, nearColor: string): Shape[] {
  const getRoofY = (index: number): number => 95 + ((index * 53) % 85);
  return [
    [sky, BACKGROUND],
    ['#FFF3D6', traceCircle(270, 82, 26)],
    [
      farColor,
      repeatPath(14, (index) => traceRectangle(index * 30 - 8, getRoofY(index + 3) + 8, 27, 140)),
    ],
    [
      nearColor,
      repeatPath(10, (index) => traceRectangle(index * 42, getRoofY(index) + 20, 32, 140)),
    ],
    [nearColor, 'M150 215V96h7V66h5V40h2v26h10V40h2v26h5v30h7v119z'],
    [
      '#FFD98A',
      repeatPath(40, (index) =>
        traceRectangle(
          (index % 10) * 42 + 6 + (index % 3) * 8,
          getRoofY(index % 10) + 28 + Math.floor(index / 10) * 13,
          4,
          5,
        ),
      ),
    ],
    [[farColor, nearColor], WATER],
    ['#FFF3D699', REFLECTION],
  ];
}

function composeLake(sky: Shape[0], water: Shape[0], sunY: number): Shape[] {
  return [
    [sky, BACKGROUND],
    ['#FFF8E255', traceCircle(270, sunY, 54)],
    ['#FFF8E2', traceCircle(270, sunY, 34)],
    [water, WATER],
    ['#FFF8E299', REFLECTION],
    ['#FFFFFF', 'M150 90v128H88q42-56 62-128z'],
    ['#E25C3D', 'M156 112q34 48 42 106h-42z'],
    ['#27394A', 'M84 224h122l-20 20h-84z'],
  ];
}

function composePark(
  sky: Shape[0],
  hillColor: string,
  lawnColor: string,
  leafColor: string,
): Shape[] {
  return [
    [sky, BACKGROUND],
    ['#FFFBEA', traceCircle(300, 72, 28)],
    [hillColor, 'M0 180q90-60 200-10t200-20v150H0z'],
    [lawnColor, 'M0 225q130-50 240-15t160-5v95H0z'],
    ['#F3E6C4', 'M150 300q90-50 70-96l14 4q36 50-4 92z'],
    ['#6B4A32', traceRectangle(112, 150, 9, 84) + traceRectangle(303, 176, 7, 62)],
    [
      leafColor,
      traceCircle(116, 116, 42) +
        traceCircle(86, 146, 28) +
        traceCircle(146, 146, 28) +
        traceCircle(306, 162, 32),
    ],
  ];
}

function composeCup(table: Shape[0], drinkColor: string): Shape[] {
  return [
    [table, BACKGROUND],
    ['#00000022', traceCircle(208, 160, 112)],
    ['#F4EFE6', traceCircle(200, 150, 110)],
    ['#00000018', traceCircle(205, 157, 80)],
    ['#FFFFFF', `${traceCircle(200, 150, 78)}M270 138h38a12 12 0 0 1 0 24h-38z`],
    [drinkColor, traceCircle(200, 150, 66)],
    ['#FBEFD9', 'M200 190c-62-40-30-88 0-58c30-30 62 18 0 58z'],
  ];
}

function composeShelves(): Shape[] {
  const spineColors = ['#D9694F', '#EBC36B', '#4F8F8B', '#F1E6D0', '#5B6FA8'];
  const traceBook = (index: number): string => {
    const height = 58 + ((index * 17) % 26);
    return traceRectangle(
      (index % 17) * 24 - 2,
      92 + Math.floor(index / 17) * 100 - height,
      21,
      height,
    );
  };
  return [
    ['#3F2C23', BACKGROUND],
    ...spineColors.map((color, offset): Shape => [
      color,
      repeatPath(11, (index) => traceBook(index * 5 + offset)),
    ]),
    ['#94633F', repeatPath(3, (row) => traceRectangle(0, 92 + row * 100, ART_WIDTH, 9))],
  ];
}

function traceToppings(count: number, distance: number, radius: number): string {
  return repeatPath(count, (index) => {
    const angle = (2 * Math.PI * index) / count + distance;
    return traceCircle(200 + distance * Math.cos(angle), 150 + distance * Math.sin(angle), radius);
  });
}

const SHAPES_BY_COVER_NAME = {
  skylineAtDusk: composeSkyline(['#F29E6D', '#FDE7BE'], '#B9808F', '#4D4668'),
  skylineAtNight: composeSkyline(['#141E46', '#5A5FA8'], '#343C78', '#161B3A'),
  sailboat: composeLake(['#72C6EC', '#E3F5FA'], ['#6CC0DD', '#1F74A3'], 76),
  sunrise: composeLake(['#B58BC4', '#FFD08A'], ['#F0A889', '#51608F'], 200),
  park: composePark(['#8FD3EE', '#EDF8F0'], '#9CCB8F', '#66AD6B', '#2F7D55'),
  parkInAutumn: composePark(['#F7C98B', '#FDF2DA'], '#D9B36A', '#A99A4B', '#CC5A2E'),
  coffee: composeCup(['#2F7F78', '#1D5A58'], '#A8683A'),
  tea: composeCup(['#EFB0A0', '#DB8373'], '#8DAA55'),
  books: composeShelves(),
  pizza: [
    ['#FBF3E4', BACKGROUND],
    ['#D93A3A55', repeatPath(7, (index) => traceRectangle(index * 60, 0, 30, ART_HEIGHT))],
    ['#D93A3A55', repeatPath(5, (index) => traceRectangle(0, index * 60, ART_WIDTH, 30))],
    ['#33302E', traceCircle(200, 150, 130)],
    ['#E0A458', traceCircle(200, 150, 120)],
    ['#C9402B', traceCircle(200, 150, 102)],
    ['#FCEBC0', traceToppings(7, 68, 19) + traceCircle(200, 150, 20)],
    ['#3E8443', traceToppings(5, 40, 8) + traceToppings(6, 86, 6)],
  ],
  museum: [
    [['#8CBFE8', '#EAF2F7'], BACKGROUND],
    ['#A99C88', traceRectangle(84, 124, 232, 120)],
    [
      '#F7F0E1',
      `M66 130v-14l134-58l134 58v14z${repeatPath(6, (index) => traceRectangle(84 + index * 42.4, 134, 20, 104))}`,
    ],
    [
      '#D8CDB8',
      traceCircle(200, 98, 13) +
        traceRectangle(64, 238, 272, 12) +
        traceRectangle(44, 250, 312, 14),
    ],
    ['#77A877', traceRectangle(0, 264, ART_WIDTH, 36)],
  ],
  gallery: [
    [['#F5F0E8', '#DDD5C8'], BACKGROUND],
    ['#B98B5E', traceRectangle(0, 250, ART_WIDTH, 50)],
    [
      '#26262B',
      `${traceRectangle(104, 46, 192, 152)}M130 236h140v12h-10v28h-7v-28H147v28h-7v-28h-10z`,
    ],
    ['#FCF6E8', traceRectangle(110, 52, 180, 140)],
    ['#E9B23C', traceCircle(236, 102, 36)],
    ['#2F5FB0', 'M110 192V100a92 92 0 0 1 92 92z'],
    ['#D9503A', 'M186 192l52-72l52 72z'],
  ],
} satisfies Record<string, Shape[]>;

export type CoverName = keyof typeof SHAPES_BY_COVER_NAME;

export function drawCover(context: CanvasRenderingContext2D, coverName: CoverName): void {
  context.scale(context.canvas.width / ART_WIDTH, context.canvas.height / ART_HEIGHT);
  for (const [fill, path] of SHAPES_BY_COVER_NAME[coverName]) {
    if (typeof fill === 'string') {
      context.fillStyle = fill;
    } else {
      const gradient = context.createLinearGradient(0, 0, 0, ART_HEIGHT);
      fill.forEach((color, offset) => gradient.addColorStop(offset, color));
      context.fillStyle = gradient;
    }
    context.fill(new Path2D(path));
  }
}
