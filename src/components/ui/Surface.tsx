import { createContext, type PropsWithChildren, type ReactNode, use } from 'react';

import { useTheme } from '@/providers/ThemeProvider';
import type { Ground, GroundName } from '@/theme/palettes';
import { PAGE_MARGIN } from '@/theme/tokens';

const SurfaceContext = createContext({ ground: 'page' as GroundName, usedWidth: 2 * PAGE_MARGIN });

interface SurfaceProps {
  ground?: GroundName;
  /** The width that padding and icons take from the line. */
  narrowerBy?: number;
}

/** Tells the text inside what it stands on and how wide its line is. It draws nothing. */
export function Surface({ ground, narrowerBy = 0, children }: PropsWithChildren<SurfaceProps>): ReactNode {
  const outer = use(SurfaceContext);
  const surface = { ground: ground ?? outer.ground, usedWidth: outer.usedWidth + narrowerBy };
  return <SurfaceContext value={surface}>{children}</SurfaceContext>;
}

export function useSurface(): { groundName: GroundName; ground: Ground; lineWidth: number } {
  const { palette, width } = useTheme();
  const { ground, usedWidth } = use(SurfaceContext);
  return { groundName: ground, ground: palette[ground], lineWidth: width - usedWidth };
}

/** The neutral ground that stands out from the present one. */
export function useRaisedGround(): GroundName {
  return useSurface().groundName === 'tile' ? 'inset' : 'tile';
}
