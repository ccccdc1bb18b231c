import type { Language } from '../bundle/localize';

const CURRENCY_LABELS: Record<Language, string> = { en: 'EGP', ar: 'ج.م' };

/** Whole pounds have no decimals and other amounts have two: 10, 7.50, 1,045. */
export function formatAmount(amountEGP: number): string {
  const piastres = Math.round(amountEGP * 100);
  const digits = (piastres / 100).toFixed(piastres % 100 === 0 ? 0 : 2);
  return digits.replace(/\B(?=(\d{3})+(?!\d))/g, ',');
}

export function formatMoney(amountEGP: number, language: Language): string {
  return `${formatAmount(amountEGP)} ${CURRENCY_LABELS[language]}`;
}
