import { createContext } from 'react';

export const MapLibreContext = createContext(null);
