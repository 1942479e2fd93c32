import { selectSakes } from '../../store/catalogue';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  searchForgotten,
  selectRecentSearches,
  selectViewedSakeIds,
  viewedSakesForgotten,
} from '../../store/search';
import { RecentlyViewed, RecentSearches } from './Recents';

interface Props {
  onSearch: (text: string) => void;
  onOpen: (sakeId: string) => void;
}

export function SearchRecents({ onSearch, onOpen }: Props) {
  const dispatch = useAppDispatch();
  const sakes = useAppSelector(selectSakes);
  const searches = useAppSelector(selectRecentSearches);
  const viewed = useAppSelector(selectViewedSakeIds).flatMap((id) => sakes[id] ?? []);
  return (
    <>
      <RecentSearches
        searches={searches}
        onChoose={onSearch}
        onForget={(text) => dispatch(searchForgotten(text))}
      />
      <RecentlyViewed sakes={viewed} onOpen={onOpen} onClear={() => dispatch(viewedSakesForgotten())} />
    </>
  );
}
