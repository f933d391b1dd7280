import { createContext, use, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import type { Status } from '../../types/plan';

/** A foreground color that has a matching `…Surface` background. */
export type Tone = Status | 'brand';

const LIGHT_COLORS = {
  background: '#F3F7F7',
  card: '#FFFFFF',
  line: '#DCE6E7',
  outline: '#7A9296',
  text: '#0F2A2E',
  muted: '#4E666A',
  brand: '#0B6E75',
  brandSurface: '#DFF0F0',
  onBrand: '#FFFFFF',
  balanced: '#17693F',
  balancedSurface: '#E1F4E8',
  fair: '#1F5F99',
  fairSurface: '#E3EFFA',
  adjust: '#8A5200',
  adjustSurface: '#FDF0D9',
  urgent: '#A8231B',
  urgentSurface: '#FDE7E4',
  idealBand: '#A5DCBA',
  scrim: 'rgba(11, 23, 25, 0.5)',
};
export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorName, string>;

const DARK_COLORS: Colors = {
  background: '#0B1719',
  card: '#14262A',
  line: '#274045',
  outline: '#5F7C81',
  text: '#E8F2F2',
  muted: '#9DB4B7',
  brand: '#5CCFD3',
  brandSurface: '#12383C',
  onBrand: '#0B1719',
  balanced: '#7FD6A2',
  balancedSurface: '#12301F',
  fair: '#8CC2F2',
  fairSurface: '#11283C',
  adjust: '#F5BE63',
  adjustSurface: '#33270F',
  urgent: '#FF9D94',
  urgentSurface: '#3C1613',
  idealBand: '#2C6B47',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

export const FONTS = { regular: 'Inter_400Regular', semibold: 'Inter_600SemiBold' } as const;
export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const RADIUS = { control: 12, card: 16, pill: 999 } as const;
export const MIN_TARGET_SIZE = 44;
export const MAX_CONTENT_WIDTH = 640;

const ColorsContext = createContext<Colors>(LIGHT_COLORS);

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const colors = useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
  return <ColorsContext value={colors}>{children}</ColorsContext>;
}

export const useColors = (): Colors => use(ColorsContext);
