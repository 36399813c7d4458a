import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { navigateBack } from './navigation';

/**
 * For a screen that shows one record. After the record is deleted, this returns its last value,
 * so the screen looks unchanged during its exit, and closes the screen as soon as it has the focus.
 */
export function useRecordUntilClosed<Value>(record: Value | undefined): Value | undefined {
  const [lastRecord, setLastRecord] = useState(record);
  if (record !== undefined && record !== lastRecord) setLastRecord(record);

  const mustClose = useIsFocused() && record === undefined && lastRecord !== undefined;
  useEffect(() => {
    if (mustClose) navigateBack();
  }, [mustClose]);

  return lastRecord;
}
