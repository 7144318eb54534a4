/** Screens that a link opens with or without a session. */
export const publicScreens = [];
