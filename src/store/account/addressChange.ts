import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

type AddressChange = Record<'from' | 'to', string | null>;

const initialState: AddressChange = { from: null, to: null };

/** Firebase keeps the old address until the new one's link is opened, and does not say that one is waiting. */
export const addressChangeSlice = createSlice({
  name: 'addressChange',
  initialState,
  reducers: {
    addressChangeMailed: (_, { payload }: PayloadAction<AddressChange>) => payload,
  },
});

export const { addressChangeMailed } = addressChangeSlice.actions;
