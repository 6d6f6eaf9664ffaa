import { useState } from 'react';

const PAGE_SIZE = 50;

interface RowLimit {
  maxRowCount: number;
  /** Call at the end of the list with the number of rows that are loaded. */
  raiseLimit: (loadedRowCount: number) => void;
}

/**
 * Pages a list by raising the limit of one query, so that a refresh after a write is one consistent
 * read. Doubling keeps the total work linear. A new `listKey` starts again from one page.
 */
export function useRowLimit(listKey: string): RowLimit {
  const [state, setState] = useState({ listKey, maxRowCount: PAGE_SIZE });
  if (state.listKey !== listKey) {
    setState({ listKey, maxRowCount: PAGE_SIZE });
  }
  return {
    maxRowCount: state.maxRowCount,
    raiseLimit: (loadedRowCount) => {
      if (loadedRowCount === state.maxRowCount) {
        setState({ listKey, maxRowCount: state.maxRowCount * 2 });
      }
    },
  };
}
