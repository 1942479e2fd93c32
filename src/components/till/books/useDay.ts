import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useRef } from 'react';
import { dayOf } from '../../../../domain/till/books';
import type { PlainDate } from '../../../../domain/time';
import { useAppSelector, useLookupLoading } from '../../../store/hooks';
import { selectBoardOrders } from '../../../store/orders/board';
import { selectTillChangedAt, useDayBooksQuery, useTillDay } from '../../../store/till/books';

/** The till is counted against this, so it follows every order and entry, and old figures give way to a failure. */
export function useDay(businessDay: PlainDate) {
  const { currentData, isError, isFetching, refetch } = useDayBooksQuery(businessDay);
  const focused = useIsFocused();
  const openIds = useAppSelector(selectBoardOrders).map(({ id }) => id);
  const moment = [useAppSelector(selectTillChangedAt), useTillDay(), ...openIds].join();
  const fetchedAt = useRef(moment);
  useEffect(() => {
    // A request that is under way would swallow this one, and may have left before the change.
    if (!focused || isFetching || fetchedAt.current === moment) return;
    fetchedAt.current = moment;
    void refetch();
  }, [focused, isFetching, moment, refetch]);

  const day = useMemo(
    () => (currentData && !isError ? dayOf(currentData) : undefined),
    [currentData, isError],
  );
  return { day, loading: useLookupLoading({ currentData: day, isError, refetch }) };
}
