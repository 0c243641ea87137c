import type { LibrarySummary, ScopeCounts } from '@/catalog/types';
import { useLibraries, useScopeCounts } from './useLibraries';

interface LibraryOverviewResult {
  overview?: {
    libraries: LibrarySummary[];
    counts: ScopeCounts;
    isEmpty: boolean;
  };
  error: Error | null;
  refetch(): void;
}

/** Joins the two queries behind the list of libraries. */
export function useLibraryOverview(): LibraryOverviewResult {
  const librariesResult = useLibraries();
  const countsResult = useScopeCounts();
  const libraries = librariesResult.data;
  const counts = countsResult.data;

  return {
    overview: libraries &&
      counts && {
        libraries,
        counts,
        isEmpty: libraries.length === 0 && counts.all === 0,
      },
    error: librariesResult.error ?? countsResult.error,
    refetch() {
      void librariesResult.refetch();
      void countsResult.refetch();
    },
  };
}
