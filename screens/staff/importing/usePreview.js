import { useDeferredValue, useEffect, useMemo, useState } from 'react';
import { listRows, placeRows, readRow } from '../../../functions/shared/importing/preview.js';

const ROWS_AT_A_TIME = 100;

/** Reads a few rows at a time, so that a long list does not freeze a slow phone. Undefined meanwhile. */
function useReadRows(sheets) {
  const [reading, setReading] = useState(null);
  useEffect(() => {
    const [unread, rows] = [listRows(sheets), []];
    let timer = setTimeout(function readSome() {
      rows.push(...unread.slice(rows.length, rows.length + ROWS_AT_A_TIME).map((row) => readRow(row)));
      if (rows.length < unread.length) timer = setTimeout(readSome);
      else setReading({ sheets, rows });
    });
    return () => clearTimeout(timer);
  }, [sheets]);
  return reading?.sheets === sheets ? reading.rows : undefined;
}

/** A file's `rows`, each with its standing, after all that staff have changed about its sheets and cells. */
export function usePreview(file) {
  const [sheets, setSheets] = useState(file.sheets);
  const [mends, setMends] = useState({});
  const [dropsProblemCells, setDropsProblemCells] = useState(false);
  const asInFile = useReadRows(sheets);
  const appliedMends = useDeferredValue(mends);

  const rows = useMemo(() => {
    const mended = asInFile?.map((row) => (appliedMends[row.id] ? readRow(row, appliedMends[row.id]) : row));
    return mended && placeRows(mended, file.accounts, { dropsProblemCells });
  }, [asInFile, appliedMends, file.accounts, dropsProblemCells]);

  /** Takes `[[rowId, { texts?, kept?, isLeftOut? }]]`. */
  function mendRows(changes) {
    const merge = (before, change) => ({ ...before, ...change, texts: { ...before?.texts, ...change.texts } });
    setMends((all) => ({ ...all, ...Object.fromEntries(changes.map(([id, change]) => [id, merge(all[id], change)])) }));
  }

  return {
    sheets,
    changeSheet: (place, changes) =>
      setSheets(sheets.map((sheet, order) => (order === place ? { ...sheet, ...changes } : sheet))),
    rows,
    mends,
    mendRows,
    dropsProblemCells,
    setDropsProblemCells,
    hasChanges: sheets !== file.sheets || Object.keys(mends).length > 0,
  };
}
