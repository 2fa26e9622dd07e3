/** At night, from midnight to 04:00, people are often still finishing the day before. */
export function partOfDay(now: number): 'night' | 'morning' | 'afternoon' | 'evening' {
  const hour = new Date(now).getHours();
  if (hour < 4) return 'night';
  if (hour < 12) return 'morning';
  return hour < 18 ? 'afternoon' : 'evening';
}
