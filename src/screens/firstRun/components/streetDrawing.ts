/** A street front in a 400 × 400 square, with a viewfinder at its middle. */
export const VIEWFINDER = { x: 84, y: 44, width: 232, height: 312 };

const GROUND = 268;
const STOREY = 24;
const BAY = 16;

const HOUSES = [
  { x: 4, bays: 3, storeys: 3, roof: 10 },
  { x: 62, bays: 4, storeys: 4, roof: 22 },
  { x: 136, bays: 2, storeys: 3, roof: 26 },
  { x: 222, bays: 3, storeys: 4, roof: 12 },
  { x: 280, bays: 4, storeys: 3, roof: 24 },
  { x: 354, bays: 2, storeys: 4, roof: 10 },
];
const TOWER = `M178 ${GROUND}V146h7v-30h4c0-14 9-14 11-28v-20v20c2 14 11 14 11 28h4v30h7V${GROUND}`;
const TOWER_OPENINGS = `M196 140v-12a4 4 0 0 1 8 0v12zM192 172a8 8 0 1 0 16 0a8 8 0 1 0-16 0zM191 ${GROUND}v-24a9 9 0 0 1 18 0v24z`;

const each = (count: number, draw: (index: number) => string): string =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');

export const FRONTS =
  HOUSES.map(({ x, bays, storeys, roof }) => {
    const [width, height] = [bays * BAY + 10, storeys * STOREY + 12];
    const slope = Math.min(roof, width / 2);
    return `M${x} ${GROUND}v${-height}l${slope} ${-roof}h${width - 2 * slope}l${slope} ${roof}v${height}z`;
  }).join('') + `${TOWER}z`;

export const OPENINGS =
  HOUSES.map(({ x, bays, storeys }) =>
    each(storeys, storey =>
      each(bays, bay => `M${x + 10 + bay * BAY} ${GROUND - 26 - storey * STOREY}h6v11h-6z`),
    ),
  ).join('') + TOWER_OPENINGS;

/** Rows of people from back to front, spread by the golden ratio so that no pattern shows. */
export const CROWD = [3.4, 4.6, 6.2, 8.4].map((head, row) => {
  const count = Math.ceil(VIEWFINDER.width / (head * 4.2)) + 1;
  const people = Array.from({ length: count }, (_, index) => {
    const scatter = ((index + row * 7) * 0.618) % 1;
    const x = VIEWFINDER.x + (index + scatter * 0.6 - (row % 2) * 0.5) * head * 4.2;
    return { x, y: GROUND - 4 + row * (row + 14) + scatter * head };
  });
  const figure = ({ x, y }: { x: number; y: number }): string =>
    `M${x - head} ${y}a${head} ${head * 1.15} 0 1 1 ${2 * head} 0a${head} ${head * 1.15} 0 1 1 ${-2 * head} 0z` +
    `M${x - 2 * head} 400V${y + 3 * head}a${2 * head} ${1.8 * head} 0 0 1 ${4 * head} 0V400z`;
  return {
    head,
    figures: people.map(figure).join(''),
    flames: people.map(({ x, y }) => ({ x: x + head * 1.5, y: y + head * 1.3 })),
  };
});

const { x, y, width, height } = VIEWFINDER;
export const CORNERS =
  `M${x} ${y + 30}v-20q0-10 10-10h20M${x + width} ${y + 30}v-20q0-10-10-10h-20` +
  `M${x} ${y + height - 30}v20q0 10 10 10h20M${x + width} ${y + height - 30}v20q0 10-10 10h-20`;
