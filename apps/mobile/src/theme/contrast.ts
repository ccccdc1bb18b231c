const CHANNEL_WEIGHTS = [0.2126, 0.7152, 0.0722];
/** Up to this relative luminance white has a contrast of 4.5, and above it black has. */
const MAX_LUMINANCE_FOR_WHITE = 0.183;

/** Black or white, whichever is readable on a colour from the bundle (#RGB or #RRGGBB). */
export function getReadableTextColour(hexColour: string): string {
  const digits =
    hexColour.length === 4 ? hexColour.slice(1).replace(/./g, '$&$&') : hexColour.slice(1);
  const luminance = CHANNEL_WEIGHTS.reduce((sum, weight, index) => {
    const channel = Number.parseInt(digits.slice(index * 2, index * 2 + 2), 16) / 255;
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
  return luminance <= MAX_LUMINANCE_FOR_WHITE ? '#FFFFFF' : '#000000';
}
