const PAISE_PER_RUPEE = 100;

export function convertToPaise(rupees: number): number {
  return Math.round(rupees * PAISE_PER_RUPEE);
}

export function convertToRupees(paise: number): number {
  return paise / PAISE_PER_RUPEE;
}

/** Groups as 12,34,567. `Intl.NumberFormat` is not used because its output varies by OS. */
function groupDigits(wholeNumber: number): string {
  return String(wholeNumber).replace(/(\d)(?=(\d\d)*\d{3}$)/g, '$1,');
}

/** Formats as ₹44 or ₹39.60: paise appear only when there are some. */
export function formatRupees(paise: number): string {
  const magnitude = Math.abs(paise);
  const remainder = magnitude % PAISE_PER_RUPEE;
  const fraction = remainder === 0 ? '' : `.${String(remainder).padStart(2, '0')}`;
  return `${paise < 0 ? '−' : ''}₹${groupDigits(Math.floor(magnitude / PAISE_PER_RUPEE))}${fraction}`;
}
