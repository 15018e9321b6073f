import { MINUTE_MS, SECOND_MS } from "../units";

/** Examples: `28 min`, `1 h 8 min`, `6 h`, `2 d 6 h`. */
export function formatDuration(durationMs: number): string {
  const totalMinutes = Math.max(0, Math.round(durationMs / MINUTE_MS));
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  if (hours >= 48) return `${Math.floor(hours / 24)} d ${hours % 24} h`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** Examples: `just now`, `4 s ago`, `1 h 8 min ago`. */
export function formatAge(ageMs: number): string {
  if (ageMs < SECOND_MS) return "just now";
  if (ageMs < MINUTE_MS) return `${Math.floor(ageMs / SECOND_MS)} s ago`;
  return `${formatDuration(ageMs)} ago`;
}
