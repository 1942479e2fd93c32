import { createSlice } from '@reduxjs/toolkit';

export const lessonsSlice = createSlice({ name: 'lessons', initialState: {}, reducers: {} });
