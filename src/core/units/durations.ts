const twoDigits = (value: number): string => String(value).padStart(2, '0');

/** "1:34:10" */
export function formatStopwatch(seconds: number): string {
  const whole = Math.floor(seconds);
  return `${Math.floor(whole / 3600)}:${twoDigits(Math.floor(whole / 60) % 60)}:${twoDigits(whole % 60)}`;
}

/** "45 s", "8 min", "2 h 5 min". */
export function durationWords(seconds: number): string {
  const minutes = Math.round(seconds / 60);
  if (seconds < 120) {
    return `${Math.round(seconds)} s`;
  }
  return minutes < 120
    ? `${minutes} min`
    : `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
}
