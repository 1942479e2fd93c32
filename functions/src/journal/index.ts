export const journalHandlers = {};
