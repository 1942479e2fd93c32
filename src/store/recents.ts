import { createSlice } from '@reduxjs/toolkit';

export const recentsSlice = createSlice({ name: 'recents', initialState: {}, reducers: {} });
