export const menuHandlers = {};
