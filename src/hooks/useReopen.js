import { useNavigation } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useHistoryStore } from '@/stores/useHistoryStore';
import { useRecordStore } from '@/stores/useRecordStore';

/** Reads a saved record and shows it on Result, unless the student has moved on in the meantime. */
export function useReopen() {
  const navigation = useNavigation();
  const [openingId, setOpeningId] = useState(null);
  const lastAsked = useRef(null);

  const reopen = useCallback(
    async (id) => {
      lastAsked.current = id;
      setOpeningId(id);
      const record = await useHistoryStore.getState().read(id);
      if (lastAsked.current !== id) return;
      setOpeningId(null);
      if (!record || !navigation.isFocused()) return;
      useRecordStore.getState().open(record);
      navigation.navigate('Result');
    },
    [navigation],
  );

  return { openingId, reopen };
}
