import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import type { PlainDate } from '../../../domain/time';
import { useAppSelector, useLookupLoading } from '../../store/hooks';
import { selectBoardOrders } from '../../store/orders/board';
import { useDayReportQuery } from '../../store/till';

/**
 * The till is counted against this, so it is fetched again on return to the screen and whenever an order is placed
 * or settled, and old figures give way to a failure.
 */
export function useDayReport(businessDay: PlainDate) {
  const { currentData, isError, refetch } = useDayReportQuery(businessDay);
  const focused = useIsFocused();
  const openOrders = useAppSelector(selectBoardOrders).length;
  useEffect(() => {
    if (focused) void refetch();
  }, [focused, openOrders, refetch]);
  const day = isError ? undefined : currentData;
  return { day, loading: useLookupLoading({ currentData: day, isError, refetch }) };
}
