import type { Clock } from '@/platform/services';

const START_HOURS = { morning: 5, afternoon: 12, evening: 18 };

export function getGreeting(clock: Clock): string {
  const hour = Number(
    new Intl.DateTimeFormat('en-GB', {
      hour: 'numeric',
      hourCycle: 'h23',
      timeZone: clock.getTimeZone(),
    }).format(clock.getNow()),
  );
  if (hour < START_HOURS.morning || hour >= START_HOURS.evening) {
    return 'Good evening';
  }
  return hour < START_HOURS.afternoon ? 'Good morning' : 'Good afternoon';
}
