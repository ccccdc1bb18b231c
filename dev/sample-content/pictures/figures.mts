import { drawCircle, drawGroup, drawRect, fillPath, repeatShape, strokePath } from './svg.mjs';

export const INK = '#16283C';
export const TEAL = '#0F766E';
export const AMBER = '#F5B73D';
export const CORAL = '#E4634F';
export const BLUE = '#1E63B8';
export const SKIN = '#C98F65';

const CAR_LENGTH = 620;

interface Outfit {
  top: string;
  headscarf?: string;
  bag?: string;
}

/** A head that faces right, centred on (x, y). */
export function drawHead(x: number, y: number, headscarf?: string): string {
  return drawGroup(
    x,
    y,
    1,
    headscarf
      ? [
          fillPath('M-23 0a23 25 0 0 1 46 0q0 22-4 34q-22 18-46 2q4-16 4-36', headscarf),
          drawCircle(8, 0, 14, SKIN),
        ]
      : [
          drawRect(-7, 10, 14, 20, SKIN, 6),
          drawCircle(0, 0, 19, SKIN),
          fillPath('M-17 11q-12-34 16-34q20 0 21 15q-16 3-24-1q2 14-13 20', INK),
        ],
  );
}

/** A standing person, 270 units tall, with the feet at (x, y). */
export function drawPerson(
  x: number,
  y: number,
  scale: number,
  { top, headscarf, bag }: Outfit,
): string {
  return drawGroup(x, y, scale, [
    '<ellipse rx="44" ry="7" fill="#16283C22"/>',
    strokePath('M-10-125L-15-12M10-125L15-12', '#27405C', 20),
    strokePath('M-19-5h16M11-5h17', INK, 11),
    bag ? drawRect(-48, -205, 36, 68, bag, 14) : '',
    fillPath(
      headscarf ? 'M-26-195q0-26 26-26t26 26l10 150h-72z' : 'M-27-195q0-26 27-26t27 26l-2 80h-50z',
      top,
    ),
    strokePath('M0-198l4 44l20 24', '#16283C30', 15),
    drawCircle(28, -126, 8, SKIN),
    drawHead(2, -247, headscarf),
  ]);
}

function drawCar(x: number, stripe: string, glass: string, isLeading: boolean): string {
  const front = isLeading ? 'h560q70 0 100 70l26 70q14 70-40 70' : 'h572q18 0 18 18v174q0 18-18 18';
  return drawGroup(x, -232, 1, [
    repeatShape(4, (index) =>
      drawCircle(80 + (index % 2) * 56 + Math.floor(index / 2) * 390, 210, 22, INK),
    ),
    drawRect(-16, 24, 20, 170, INK),
    drawRect(190, -14, 220, 20, '#B9C7D3', 8),
    fillPath(`M18 0${front}H18q-18 0-18-18V18Q0 0 18 0`, '#F7FAFC'),
    fillPath(`M0 138H${isLeading ? 703 : 608}l${isLeading ? 3 : 0} 30H0z`, stripe),
    repeatShape(2, (index) =>
      drawGroup(26 + index * 284, 0, 1, [
        drawRect(0, 46, 140, 76, glass, 14),
        fillPath('M60 46h34l-40 76h-34z', '#FFFFFF22'),
        drawRect(160, 28, 104, 176, stripe, 8),
        drawRect(171, 46, 34, 84, glass, 10),
        drawRect(219, 46, 34, 84, glass, 10),
        drawRect(211, 28, 2, 176, INK),
        drawRect(200, 14, 24, 7, AMBER, 3),
      ]),
    ),
    isLeading
      ? fillPath('M596 40h28q28 4 42 40l16 42h-86z', INK) + drawRect(668, 178, 28, 12, AMBER, 6)
      : '',
  ]);
}

/** A three-car train that faces right, with its rear wheels' rail at (x, y). */
export function drawTrain(
  x: number,
  y: number,
  scale: number,
  stripe: string,
  glass = '#24435F',
): string {
  return drawGroup(x, y, scale, [
    repeatShape(3, (index) => drawCar(index * CAR_LENGTH, stripe, glass, index === 2)),
  ]);
}
