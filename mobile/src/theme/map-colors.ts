import type { ColorScheme } from './colors';

export interface MapColors {
  land: string;
  landGrid: string;
  foreignLand: string;
  urban: string;
  water: string;
  highway: string;
  road: string;
  street: string;
  rail: string;
  metro: string;
  boundary: string;
}

export const MAP_COLORS: Record<ColorScheme, MapColors> = {
  light: {
    land: '#f2f3ef',
    landGrid: '#d5d8d2',
    foreignLand: '#e4e5e4',
    urban: '#e5e1d8',
    water: '#b7d5f0',
    highway: '#efc37e',
    road: '#c3c8d0',
    street: '#dadde1',
    rail: '#a3a9b3',
    metro: '#b9a3e8',
    boundary: '#8f96a3',
  },
  dark: {
    land: '#1a1e24',
    landGrid: '#313741',
    foreignLand: '#14171b',
    urban: '#272c34',
    water: '#14304d',
    highway: '#715b33',
    road: '#474f5c',
    street: '#2e343e',
    rail: '#565e6b',
    metro: '#5f4c91',
    boundary: '#737c8a',
  },
};
