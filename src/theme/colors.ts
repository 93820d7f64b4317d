export type TintName = 'red' | 'blue' | 'plum' | 'green' | 'gold';

/** A foreground that reaches a contrast of 4.5:1 on its background. */
export interface Tint {
  foreground: string;
  background: string;
}

export const BRAND_COLORS = { navy: '#17324D', gold: '#F2C14E', white: '#FFFFFF' } as const;

export const LIGHT_COLORS = {
  background: '#FAFAFA',
  card: '#FFFFFF',
  panel: '#F5F5F5',
  border: '#E5E7EB',
  track: '#E6EAF0',
  backdrop: 'rgba(11, 23, 36, 0.45)',
  text: '#102A43',
  textSecondary: '#486581',
  textMuted: '#616E7C',
  primary: '#17324D',
  onPrimary: '#FFFFFF',
  featured: '#17324D',
  featuredTrack: '#41586F',
  onFeatured: '#FFFFFF',
  onFeaturedSecondary: '#C9D7E6',
  onFeaturedAccent: '#F2C14E',
};

export type Colors = typeof LIGHT_COLORS;

export const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  background: '#0B1724',
  card: '#13263A',
  panel: '#1A3149',
  border: '#24405C',
  track: '#24405C',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  text: '#F0F4F8',
  textSecondary: '#B3C5D7',
  textMuted: '#93A7BB',
  primary: '#DCE8F4',
  onPrimary: '#102A43',
  featured: '#1F4267',
  featuredTrack: '#476483',
};

export const LIGHT_TINTS: Record<TintName, Tint> = {
  red: { foreground: '#9A524F', background: '#FCEFED' },
  blue: { foreground: '#3D6488', background: '#EBF2F8' },
  plum: { foreground: '#80547A', background: '#F6EEF5' },
  green: { foreground: '#4C6B44', background: '#EEF5EB' },
  gold: { foreground: '#8A5A0B', background: '#FDF3DC' },
};

export const DARK_TINTS: Record<TintName, Tint> = {
  red: { foreground: '#F0AAA4', background: '#3A2530' },
  blue: { foreground: '#9CC4EA', background: '#1B3A58' },
  plum: { foreground: '#DBB1D5', background: '#332C4A' },
  green: { foreground: '#A9D19C', background: '#1F3A35' },
  gold: { foreground: '#F2C14E', background: '#3A3526' },
};
