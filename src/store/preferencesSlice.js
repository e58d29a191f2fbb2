import { createSlice } from '@reduxjs/toolkit';

const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: {
    // null follows the device's language.
    language: null,
    lastWarehouseId: null,
    lastPaymentMethod: null,
    labelFormat: 'a4',
    areCostsMasked: false,
    firstStepsDismissedMemberIds: [],
    isContinuousScan: true,
    addsSheetPerScan: true,
  },
  reducers: {
    preferenceChanged(state, { payload: { key, value } }) {
      state[key] = value;
    },
    preferencesRestored: (state, { payload }) => ({ ...state, ...payload }),
  },
});

export const { preferenceChanged, preferencesRestored } =
  preferencesSlice.actions;
export const preferencesReducer = preferencesSlice.reducer;
