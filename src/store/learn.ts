import { selectList, setListed } from './journal/lists';
import type { RootState } from './reducer';

export const selectFinishedLessons = (state: RootState) => selectList(state, 'finishedLessons');

export const finishLesson = (lessonId: string) => setListed('finishedLessons', lessonId, true);
