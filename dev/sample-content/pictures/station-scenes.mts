import {
  AMBER,
  BLUE,
  CORAL,
  drawHead,
  drawPerson,
  drawTrain,
  INK,
  SKIN,
  TEAL,
} from './figures.mjs';
import {
  drawCircle,
  drawGradient,
  drawGroup,
  drawRect,
  fillPath,
  HEIGHT,
  repeatShape,
  strokePath,
  WIDTH,
} from './svg.mjs';

const STEEL = '#B9C7D3';

/** A tiled wall with a frieze, a lit ceiling and a floor that starts at `floorY`. */
function drawHall(wall: string, frieze: string, floorY: number): string {
  return [
    drawRect(0, 0, WIDTH, floorY, wall),
    repeatShape(15, (index) =>
      strokePath(`M${index * 80} 0V${floorY}M0 ${index * 80}H${WIDTH}`, '#FFFFFF55', 2),
    ),
    drawRect(0, 128, WIDTH, 52, frieze),
    repeatShape(25, (index) =>
      fillPath(`M${index * 50} 138l16 16l-16 16l-16-16z`, index % 2 ? AMBER : '#FFFFFFDD'),
    ),
    drawRect(0, 0, WIDTH, 72, INK),
    repeatShape(4, (index) => drawRect(70 + index * 300, 62, 160, 16, '#FFF6DC', 8)),
    drawGradient(floorY, HEIGHT - floorY, ['#CBD5DC', '#EEF2F5']),
    repeatShape(11, (index) =>
      strokePath(`M${index * 120} ${floorY}L${index * 170 - 250} ${HEIGHT}`, '#16283C12', 2),
    ),
  ].join('');
}

function drawSign(x: number, y: number): string {
  return drawGroup(x, y, 1, [
    drawRect(0, 0, 280, 76, INK, 14),
    ...['#4C94EC', '#EE5562', '#4DBB63'].map((colour, index) =>
      drawCircle(44 + index * 52, 38, 19, colour),
    ),
    strokePath('M200 38h48m-18-18l18 18l-18 18', '#FFFFFF', 7),
  ]);
}

function drawTactilePaving(y: number): string {
  return (
    drawRect(0, y, WIDTH, 26, AMBER) +
    repeatShape(60, (index) => drawCircle(10 + index * 20, y + 13, 4, '#D6951A'))
  );
}

export function drawPlatform(): string[] {
  return [
    drawHall('#CDEDE7', TEAL, 580),
    drawRect(0, 500, WIDTH, 80, '#27405C'),
    drawTrain(-1700, 600, 1.45, BLUE),
    drawRect(0, 574, WIDTH, 30, '#E6ECF0'),
    drawTactilePaving(604),
    drawPerson(170, 740, 1.2, { top: CORAL, bag: INK }),
    drawPerson(560, 750, 1.2, { top: TEAL, headscarf: '#F3C9B6' }),
    drawPerson(640, 752, 0.72, { top: AMBER, bag: CORAL }),
    drawPerson(1020, 730, 1.12, { top: '#7A5AA6', headscarf: AMBER, bag: INK }),
  ];
}

export function drawEscalator(): string[] {
  return [
    drawHall('#FBE8CB', CORAL, 700),
    drawSign(90, 240),
    fillPath(`M120 700h190${'v-30h50'.repeat(12)}H1200V700z`, '#5B7186'),
    drawPerson(430, 610, 0.95, { top: BLUE, bag: AMBER }),
    drawPerson(635, 490, 0.92, { top: CORAL, headscarf: '#FFFFFF' }),
    drawPerson(835, 370, 0.92, { top: TEAL }),
    fillPath('M170 580h110L900 220h300v110H910L290 690H170a55 55 0 0 1 0-110', '#8FD8D266'),
    strokePath('M1200 220H900L280 580H170a55 55 0 0 0 0 110', INK, 14),
    fillPath('M130 686h160L905 328H1200v84H930L350 740H130z', '#F7FAFC'),
    fillPath('M350 740L930 412H1200V740z', TEAL),
    strokePath('M150 714h170L918 370H1200', AMBER, 6),
    repeatShape(6, (index) =>
      strokePath(`M${560 + index * 110} 738V${Math.max(416, 626 - index * 62)}`, '#FFFFFF22', 3),
    ),
  ];
}

function drawWheelchairUser(x: number, y: number): string {
  return drawGroup(x, y, 1.5, [
    '<ellipse cx="20" rx="90" ry="7" fill="#16283C22"/>',
    strokePath('M0-86h62l14 60', '#27405C', 22),
    strokePath('M74-18h22', INK, 12),
    drawRect(-24, -176, 50, 98, CORAL, 23),
    drawHead(4, -202),
    strokePath('M-50-150h18l6 80h76l10 56', INK, 6),
    strokePath('M-60-52a50 50 0 1 0 100 0a50 50 0 1 0-100 0', INK, 8),
    strokePath('M-56-52h92M-10-98v92M-42-84l64 64M-42-20l64-64', '#7F93A6', 2),
    drawCircle(60, -10, 10, INK),
    strokePath('M0-154l-10 34l22 16', '#C24B39', 15),
    drawCircle(17, -100, 8, SKIN),
  ]);
}

export function drawElevator(): string[] {
  return [
    drawHall('#D9E8F8', BLUE, 640),
    drawRect(600, 210, 360, 430, '#5B7186', 12),
    drawRect(626, 276, 308, 364, '#FFF1CE'),
    drawRect(626, 600, 308, 40, '#E7CF9C'),
    strokePath('M640 480h280', '#B79B62', 8),
    drawRect(626, 276, 62, 364, STEEL),
    drawRect(872, 276, 62, 364, STEEL),
    drawRect(730, 224, 100, 38, INK, 8),
    fillPath('M748 253l13-20l13 20zM788 233l13 20l13-20z', '#5EEAD4'),
    drawRect(990, 440, 44, 84, INK, 12),
    drawCircle(1012, 465, 11, '#5EEAD4'),
    drawCircle(1012, 499, 11, STEEL),
    drawSign(130, 230),
    drawTactilePaving(660),
    drawWheelchairUser(390, 750),
    drawPerson(780, 628, 1.1, { top: TEAL, headscarf: AMBER }),
  ];
}

function drawGate(x: number): string {
  return drawGroup(x, 480, 1, [
    fillPath('M-62 60l62-14v130l-62-34zM152 60l-62-14v130l62-34z', '#14B8A677'),
    drawRect(0, 0, 90, 240, '#8FA3B5', 16),
    drawRect(0, 0, 90, 62, INK, 16),
    drawCircle(45, 30, 17, AMBER),
    drawRect(19, 88, 52, 52, INK, 10),
    strokePath('M45 127v-26m-12 11l12-12l12 12', '#5EEAD4', 6),
    drawRect(-4, 226, 98, 16, '#5B7186', 5),
  ]);
}

export function drawGates(): string[] {
  return [
    drawHall('#F8E1DA', TEAL, 600),
    strokePath('M510 72v150M690 72v150', INK, 5),
    drawSign(460, 210),
    drawPerson(245, 690, 1.25, { top: BLUE, headscarf: '#FFFFFF', bag: AMBER }),
    drawPerson(715, 670, 1.15, { top: AMBER }),
    repeatShape(5, (index) => drawGate(75 + index * 240)),
    drawPerson(965, 775, 1.4, { top: CORAL, bag: TEAL }),
  ];
}
