import { createContext, use } from 'react';

export const OnlineContext = createContext(true);

export const useOnline = (): boolean => use(OnlineContext);
