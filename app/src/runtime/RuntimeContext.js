import { createContext } from 'react';

/** Holds the result of `startRuntime`. */
export const RuntimeContext = createContext(null);
