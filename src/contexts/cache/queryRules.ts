import type { Me } from '../../types/api/users';
import type { Failure } from '../../types/app/failure';
import type { Hint } from '../../types/protocol/live';

/** What a query declares about itself. It is stored with the data, so it holds before its screen has loaded. */
export type QueryRules = {
  /** The hints that make it stale. One without an id follows every hint of its topic. */
  follows: Hint[];
  /** Kept for use offline. The `recent` ones give way when room runs out. */
  stored?: 'always' | 'recent';
  /** Who may read it. It is forgotten when the user no longer may. */
  needs?: 'admin' | { staffAt: string };
  /** Refetched even while no screen shows it. */
  isKeptFresh?: boolean;
  /** In use on every screen, so its age says little about the one in view. */
  isAmbient?: boolean;
};

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: Failure;
    queryMeta: QueryRules;
  }
}

export function mayRead({ role, staffCentreId }: Me, needs: QueryRules['needs']) {
  if (!needs || role === 'admin') return true;
  return needs !== 'admin' && role === 'staff' && needs.staffAt === staffCentreId;
}
