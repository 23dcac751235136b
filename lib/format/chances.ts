/** A simulated probability as a percentage. 0% and 100% are shown only for a settled result. */
export function formatChance(probability: number, isSettled: boolean): string {
  const percentage = Math.round(probability * 100);
  if (!isSettled && percentage === 0) return '<1%';
  if (!isSettled && percentage === 100) return '>99%';
  return `${percentage}%`;
}
