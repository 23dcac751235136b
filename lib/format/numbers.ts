const MINUS_SIGN = '−';

/** 1264 gives "1,264"; -4 gives "−4". */
export function formatInteger(value: number): string {
  const digits = String(Math.abs(value)).replace(/\B(?=(\d{3})+$)/g, ',');
  return value < 0 ? MINUS_SIGN + digits : digits;
}

/** 5 gives "+5", -4 gives "−4", 0 gives "0". */
export function formatSignedNumber(value: number, decimalCount = 0): string {
  const digits = Math.abs(value).toFixed(decimalCount);
  if (Number(digits) === 0) return digits;
  return (value < 0 ? MINUS_SIGN : '+') + digits;
}

/** 75 gives "£7.5m"; -5 gives "−£0.5m". */
export function formatPrice(priceTenths: number): string {
  return `${priceTenths < 0 ? MINUS_SIGN : ''}£${(Math.abs(priceTenths) / 10).toFixed(1)}m`;
}

/** 1,240,000 gives "1.2 MB"; 48,200 gives "49 KB". */
export function formatByteCount(byteCount: number): string {
  const kilobyteCount = Math.ceil(byteCount / 1000);
  return kilobyteCount < 1000 ? `${kilobyteCount} KB` : `${(kilobyteCount / 1000).toFixed(1)} MB`;
}

/** 2 gives "2nd"; 1013 gives "1,013th". */
export function formatOrdinal(value: number): string {
  const isTeen = Math.floor(value / 10) % 10 === 1;
  const suffix = isTeen ? 'th' : (['th', 'st', 'nd', 'rd'][value % 10] ?? 'th');
  return formatInteger(value) + suffix;
}

/** (1, "move") gives "1 move"; (2, "move") gives "2 moves". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${Math.abs(count) === 1 ? singular : plural}`;
}

/** (7.25, 1) gives "7.3"; (-0.3, 1) gives "−0.3"; (-0.01, 1) gives "0.0". */
export function formatDecimal(value: number, decimalCount: number): string {
  return formatSignedNumber(value, decimalCount).replace('+', '');
}
