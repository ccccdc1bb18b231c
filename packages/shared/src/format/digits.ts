/** Replaces Arabic-Indic (١٢) and Persian (۱۲) digits with ASCII digits. */
export function normalizeDigits(text: string): string {
  // Both Unicode ranges start at a multiple of 16.
  return text.replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16));
}
