export type ColorScheme = 'light' | 'dark';
export type Tone = 'blue' | 'green' | 'amber' | 'red' | 'purple' | 'muted';
export type ForegroundColor = Tone | 'default' | 'secondary' | 'onFill';

export interface Colors {
  page: string;
  card: string;
  border: string;
  pressed: string;
  fieldOutline: string;
  primary: string;
  primaryPressed: string;
  danger: string;
  dangerPressed: string;
  backdrop: string;
  paper: string;
  foreground: Record<ForegroundColor, string>;
  tint: Record<Tone, string>;
}

const SHARED_COLORS = {
  danger: '#c62828',
  dangerPressed: '#a31f1f',
  backdrop: 'rgba(0, 0, 0, 0.55)',
  paper: '#ffffff',
};

export const COLORS: Record<ColorScheme, Colors> = {
  light: {
    ...SHARED_COLORS,
    page: '#fafafa',
    card: '#f5f5f5',
    border: '#dde1e8',
    pressed: '#ebebeb',
    fieldOutline: '#858c98',
    primary: '#2463eb',
    primaryPressed: '#134cc9',
    foreground: {
      default: '#1f2733',
      secondary: '#4a5159',
      muted: '#5f6673',
      onFill: '#ffffff',
      blue: '#134cc9',
      green: '#17753a',
      amber: '#92400e',
      red: '#c62828',
      purple: '#7c3aed',
    },
    tint: {
      muted: '#ededed',
      blue: '#e6ecf9',
      green: '#e6f5eb',
      amber: '#fef5e0',
      red: '#fce8e8',
      purple: '#ede9fe',
    },
  },
  dark: {
    ...SHARED_COLORS,
    page: '#121417',
    card: '#181b20',
    border: '#2c323c',
    pressed: '#232830',
    fieldOutline: '#6b7280',
    primary: '#2d69eb',
    primaryPressed: '#1147bb',
    foreground: {
      default: '#eef2f5',
      secondary: '#c8ced6',
      muted: '#9aa0a8',
      onFill: '#ffffff',
      blue: '#7aa2f7',
      green: '#3dc875',
      amber: '#f5b019',
      red: '#f87171',
      purple: '#b48aff',
    },
    tint: {
      muted: '#1e2228',
      blue: '#262e40',
      green: '#1a3d2a',
      amber: '#3d2e15',
      red: '#3d1a1a',
      purple: '#2a1f4d',
    },
  },
};

export const AVATAR_COLORS = [
  '#3566c9',
  '#1f7a52',
  '#b8432f',
  '#7250b8',
  '#b83a69',
  '#1b7684',
  '#9a5a16',
  '#4f7030',
];
