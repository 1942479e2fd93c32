export const barHandlers = {};
