import { continueSearch, type SearchDocument, type SearchProgress } from '@midpath/core';
import { startTransition, useEffect, useState } from 'react';

interface SearchState<Document> {
  /** The query that `matches` belong to. */
  query: string;
  matches: Document[];
  isComplete: boolean;
}

/** Later matches are below the fold, so they are shown together when the search ends. */
const EARLY_MATCH_COUNT = 20;

/** Searches `documents` in short steps between which input is handled. With an empty query it only indexes them. */
export function useIncrementalSearch<Document extends SearchDocument>(
  documents: readonly Document[],
  query: string,
): SearchState<Document> {
  const [state, setState] = useState<SearchState<Document> & { documents?: unknown }>({
    query: '',
    matches: [],
    isComplete: false,
  });

  useEffect(() => {
    let timer = setTimeout(() => runStep());

    function runStep(previousProgress?: SearchProgress<Document>): void {
      const progress = continueSearch(documents, query, previousProgress);
      const { matches } = progress;
      const isComplete = progress.nextIndex === documents.length;
      const shownCount = previousProgress?.matches.length ?? -1;
      if (isComplete || shownCount < Math.min(matches.length, EARLY_MATCH_COUNT))
        startTransition(() => setState({ query, matches, isComplete, documents }));
      if (!isComplete) timer = setTimeout(() => runStep(progress));
    }

    return () => clearTimeout(timer);
  }, [documents, query]);

  return { ...state, isComplete: state.isComplete && state.documents === documents };
}
