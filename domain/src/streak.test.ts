import { describe, expect, it } from 'vitest';

import { calculateStreak } from './streak';

describe('calculateStreak', () => {
  it('is 0 without practice', () => {
    expect(calculateStreak([], '2026-03-04')).toBe(0);
  });

  it('counts a date once', () => {
    expect(calculateStreak(['2026-03-04', '2026-03-03', '2026-03-04'], '2026-03-04')).toBe(2);
  });

  it('holds while today has no practice yet', () => {
    expect(calculateStreak(['2026-03-02', '2026-03-03'], '2026-03-04')).toBe(2);
  });

  it('is 0 after a missed day', () => {
    expect(calculateStreak(['2026-03-01', '2026-03-02'], '2026-03-04')).toBe(0);
  });

  it('restarts at 1 after a gap', () => {
    expect(calculateStreak(['2026-03-01', '2026-03-02', '2026-03-04'], '2026-03-04')).toBe(1);
  });

  it('does not reset after Tuesday in Tokyo and then Monday in Los Angeles', () => {
    expect(calculateStreak(['2026-03-01', '2026-03-03', '2026-03-02'], '2026-03-02')).toBe(3);
  });
});
