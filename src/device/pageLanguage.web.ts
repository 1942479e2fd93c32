import type * as native from './pageLanguage';

export const setPageLanguage: typeof native.setPageLanguage = (locale) => {
  document.documentElement.lang = locale;
};
