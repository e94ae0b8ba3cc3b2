import { useState } from 'react';
import { useLive } from '../src/hooks/useLive';
import { LoadedPage } from './Loaded';

/** Calls `children(record)` with the record as first read, so that nothing which happens to it takes the typing away. */
export function FirstRead({ title, source, children }) {
  const [record, setRecord] = useState(null);
  const live = useLive(!record && source);
  if (live.data && !record) setRecord(live.data);
  return (
    <LoadedPage title={title} live={record ? { data: record } : live}>
      {children}
    </LoadedPage>
  );
}
