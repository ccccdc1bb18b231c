export const WIDTH = 1200;
export const HEIGHT = 800;

export function drawRect(
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
  radius = 0,
): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
}

export function drawCircle(x: number, y: number, radius: number, fill: string): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;
}

export function fillPath(pathData: string, fill: string): string {
  return `<path d="${pathData}" fill="${fill}"/>`;
}

export function strokePath(pathData: string, stroke: string, width: number): string {
  return `<path d="${pathData}" fill="none" stroke="${stroke}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

/** A full-width band with a vertical gradient through `colours`. */
export function drawGradient(y: number, height: number, colours: string[]): string {
  const stops = repeatShape(
    colours.length,
    (index) => `<stop offset="${index / (colours.length - 1)}" stop-color="${colours[index]}"/>`,
  );
  return `<linearGradient id="band-${y}" x2="0" y2="1">${stops}</linearGradient>${drawRect(0, y, WIDTH, height, `url(#band-${y})`)}`;
}

export function drawGroup(x: number, y: number, scale: number, shapes: string[]): string {
  return `<g transform="translate(${x} ${y}) scale(${scale})">${shapes.join('')}</g>`;
}

export function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join('');
}
