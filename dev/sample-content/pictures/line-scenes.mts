import { AMBER, BLUE, CORAL, drawTrain, INK, TEAL } from './figures.mjs';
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

const LAMPLIGHT = '#FFE3A1';

function drawSkyline(groundY: number, fill: string): string {
  const drawMinaret = (x: number): string =>
    fillPath(`M${x} 0v-150h-6v-10h8v-56h-5v-9h7l7-52l7 52h7v9h-5v56h8v10h-6V0z`, fill);
  return drawGroup(0, groundY, 1, [
    repeatShape(22, (index) => {
      const height = 50 + ((index * 47) % 80);
      return drawRect(index * 56, -height, 50 + (index % 2) * 8, height, fill);
    }),
    fillPath('M150 0v-140q-6-60 66-88v-22h4v22q72 28 66 88V0z', fill),
    drawMinaret(104),
    drawMinaret(310),
    fillPath('M1010 0l4-280l-14-34v-22h14v-14h14l3-56l3 56h14v14h14v22l-14 34l4 280z', fill),
  ]);
}

function drawViaduct(deckY: number, height: number, fill: string): string {
  return repeatShape(5, (index) =>
    fillPath(
      `M${index * 280 - 100} ${deckY}h281v${height}h-22v${110 - height}q-10-82-118-82t-118 82v${height - 110}h-23z`,
      fill,
    ),
  );
}

function drawFelucca(x: number, y: number, scale: number): string {
  return drawGroup(x, y, scale, [
    fillPath('M-66-22Q-20-140 62-216Q34-110 56-22z', '#FFF7E8'),
    strokePath('M-70-16Q-20-140 64-220M0 0v-140', INK, 3),
    fillPath('M-88-12q90 14 170-2q-12 32-44 32h-90q-26-4-36-30', INK),
    strokePath('M-70 32h130M-36 46h70', '#FFFFFF40', 4),
  ]);
}

export function drawBridge(): string[] {
  return [
    drawGradient(0, 540, ['#7CC8C8', '#FCE3B4', '#F7A072']),
    drawCircle(700, 290, 150, '#FFF3D140'),
    drawCircle(700, 290, 100, '#FFF6DC'),
    strokePath('M120 130h170M190 162h190M830 96h160M780 126h120', '#FFFFFF66', 20),
    drawSkyline(470, '#D98B74'),
    drawGradient(470, 330, ['#E9A787', '#2F9C98', '#0B5560']),
    repeatShape(7, (index) =>
      strokePath(
        `M${620 + ((index * 37) % 60)} ${612 + index * 24}h${150 - index * 16}`,
        '#FFF3D188',
        6,
      ),
    ),
    drawViaduct(452, 140, '#1D4A57'),
    drawTrain(60, 452, 0.42, '#3A9E4D'),
    drawFelucca(270, 720, 0.95),
    drawFelucca(1000, 670, 0.6),
  ];
}

function drawLantern(x: number, y: number, colour: string): string {
  return drawGroup(x, y, 1, [
    strokePath(`M0 0V${-y}`, '#C99A3C', 2),
    drawCircle(0, 62, 62, '#FFE3A114'),
    fillPath('M0 0l24 32h-48zM-18 92h36l8 16h-52z', AMBER),
    fillPath('M-24 34h48l8 18l-14 38h-36l-14-38z', colour),
    fillPath('M-9 34h18l4 18l-6 38h-14l-6-38z', LAMPLIGHT),
  ]);
}

export function drawNight(): string[] {
  return [
    drawGradient(0, HEIGHT, ['#0B1536', '#27407A', '#B06A8A']),
    repeatShape(60, (index) =>
      drawCircle(
        (index * 211) % WIDTH,
        (index * index * 31) % 400,
        1 + (index % 3) * 0.6,
        '#FFFFFFAA',
      ),
    ),
    fillPath('M900 110a76 76 0 1 0 62 116a66 66 0 0 1-62-116', LAMPLIGHT),
    drawSkyline(590, '#1B2A58'),
    drawRect(0, 589, WIDTH, 211, '#1B2A58'),
    repeatShape(70, (index) =>
      drawRect((index * 173) % WIDTH, 660 + ((index * 5) % 6) * 22, 8, 11, '#FFE3A188'),
    ),
    drawViaduct(620, 180, '#0B1330'),
    drawTrain(-20, 620, 0.48, BLUE, LAMPLIGHT),
    drawLantern(130, 110, CORAL),
    drawLantern(290, 50, '#14B8A6'),
    drawLantern(450, 160, '#B565C9'),
    drawLantern(610, 80, CORAL),
  ];
}

export function drawTunnel(): string[] {
  const ringColours = ['#081A24', '#0A2530', '#0C333D', '#0E444B', '#115A5C', '#17756F', '#2A978B'];
  return [
    ...ringColours.map((colour, index) => drawCircle(600, 400, 760 * 0.83 ** index, colour)),
    repeatShape(5, (index) =>
      drawGroup(600, 400, 0.83 ** index, [
        strokePath('M-520-250l44 21M520-250l-44 21', LAMPLIGHT, 14),
      ]),
    ),
    fillPath('M0 800L420 580h360L1200 800z', '#07141C'),
    repeatShape(6, (index) =>
      drawGroup(600, 480, 1.22 ** index, [drawRect(-112, 112, 224, 6, '#24404D')]),
    ),
    strokePath('M520 585L360 800M680 585L840 800', '#A9C4CC', 9),
    fillPath('M490 510L210 800h780L710 510z', '#FFE3A11F'),
    drawRect(480, 550, 240, 44, INK, 10),
    fillPath(
      'M530 220h140q70 0 78 76l8 210q0 60-56 60H500q-56 0-56-60l8-210q8-76 78-76',
      '#F7FAFC',
    ),
    drawRect(476, 256, 248, 190, INK, 44),
    fillPath('M620 256h50l-90 190h-50z', '#FFFFFF14'),
    drawRect(550, 274, 100, 16, AMBER, 6),
    fillPath('M446 462h308l1 22H445z', TEAL),
    ...[498, 702].map(
      (x) =>
        drawCircle(x, 518, 36, '#FFD36655') +
        drawCircle(x, 518, 17, AMBER) +
        drawCircle(x, 518, 11, '#FFFFFF'),
    ),
  ];
}
