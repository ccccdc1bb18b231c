export { normalizeDigits } from './digits';
export { formatAmount, formatMoney } from './money';
