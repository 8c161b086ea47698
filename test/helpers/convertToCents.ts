export function convertToCents(amount: number): number {
  return Math.round(amount * 100);
}
