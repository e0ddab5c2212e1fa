import Feather from '@expo/vector-icons/Feather';
import type { ReactNode } from 'react';

import { useTheme } from '@/providers/ThemeProvider';
import type { TextTone } from '@/theme/palettes';

import { useSurface } from './Surface';

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  tone?: TextTone;
  size?: number;
}

const NORMAL_SIZE = 22;
const LARGEST_SIZE = 28;

export function useIconSize(): number {
  return Math.min(LARGEST_SIZE, Math.round(NORMAL_SIZE * useTheme().textScale));
}

export function Icon({ name, tone = 'text', size }: IconProps): ReactNode {
  const { ground } = useSurface();
  const scaledSize = useIconSize();
  return <Feather name={name} size={size ?? scaledSize} color={ground[tone]} aria-hidden />;
}
