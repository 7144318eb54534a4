import { createSlice } from '@reduxjs/toolkit';

export const sessionSlice = createSlice({
  name: 'session',
  // `endReason` is the error code with which the server ended the previous session, or null.
  initialState: { user: null, endReason: null },
  reducers: {
    sessionStarted(state, { payload: user }) {
      state.user = user;
      state.endReason = null;
    },
    sessionEnded(state, { payload: endReason = null }) {
      state.user = null;
      state.endReason = endReason;
    },
    userUpdated(state, { payload: user }) {
      // Assigning equal fields keeps the reference, so an unchanged user renders nothing.
      if (state.user?.id === user.id) Object.assign(state.user, user);
    },
    roleChanged(state, { payload: role }) {
      state.user.role = role;
    },
  },
  selectors: {
    selectCurrentUser: (state) => state.user,
    selectSessionEndReason: (state) => state.endReason,
  },
});

export const { sessionStarted, sessionEnded, userUpdated, roleChanged } = sessionSlice.actions;
export const { selectCurrentUser, selectSessionEndReason } = sessionSlice.selectors;
