import { NavigationRouteContext } from '@react-navigation/native';
import { use, useMemo } from 'react';

/** How many requests are on their way, by the route that made them. */
const underWay = new Map<string | undefined, number>();

/** Lets a form know that its screen is waiting for the server, whichever of its parts asked. */
export function useSending() {
  const key = use(NavigationRouteContext)?.key;
  return useMemo(() => {
    function count(step: number): void {
      const requests = (underWay.get(key) ?? 0) + step;
      if (requests > 0) underWay.set(key, requests);
      else underWay.delete(key);
    }
    return {
      isSending: () => underWay.has(key),
      whileSending: <Result>(request: Promise<Result>): Promise<Result> => {
        count(1);
        return request.finally(() => count(-1));
      },
    };
  }, [key]);
}
