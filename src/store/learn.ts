import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Answers } from '../../domain/taste/taste';

const initialState: { finished: string[]; finderAnswers: Answers | null } = {
  finished: [],
  finderAnswers: null,
};

export const learnSlice = createSlice({
  name: 'learn',
  initialState,
  reducers: {
    lessonFinished(state, { payload: lessonId }: PayloadAction<string>) {
      if (!state.finished.includes(lessonId)) state.finished.push(lessonId);
    },
    finderAnswered(state, { payload }: PayloadAction<Answers>) {
      state.finderAnswers = payload;
    },
  },
  selectors: {
    selectFinishedLessons: (state) => state.finished,
    selectFinderAnswers: (state) => state.finderAnswers,
  },
});

export const { lessonFinished, finderAnswered } = learnSlice.actions;
export const { selectFinishedLessons, selectFinderAnswers } = learnSlice.selectors;
