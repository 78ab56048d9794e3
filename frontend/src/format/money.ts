const KOPECKS_PER_ROUBLE = 100;
const NO_BREAK_SPACE = '\u00A0';

/** Formats an amount in kopecks as "1 500 ₽" or "1 500,50 ₽", in every language. */
export function formatPrice(amount: number): string {
  const roubles = String(Math.floor(Math.abs(amount) / KOPECKS_PER_ROUBLE)).replace(/\B(?=(\d{3})+$)/g, NO_BREAK_SPACE);
  const kopecks = Math.abs(amount) % KOPECKS_PER_ROUBLE;
  const fraction = kopecks > 0 ? `,${String(kopecks).padStart(2, '0')}` : '';
  return `${amount < 0 ? '−' : ''}${roubles}${fraction}${NO_BREAK_SPACE}₽`;
}

export function formatSignedPrice(amount: number): string {
  return `${amount > 0 ? '+' : ''}${formatPrice(amount)}`;
}
