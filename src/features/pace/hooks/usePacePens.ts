import type { Pen } from '@/components/chart/marks';
import { useSurface } from '@/components/ui/Surface';

export function usePacePens(): Record<'taken' | 'planned' | 'even', Pen> {
  const { ground } = useSurface();
  return {
    taken: { pattern: 'solid', color: ground.emphasis },
    planned: { pattern: 'dotted', color: ground.emphasis },
    even: { pattern: 'dashed', color: ground.secondary },
  };
}
