import {createContext, type ComponentType} from 'react';

/** Draws a pin on a map. Only a phone build with a map to show supplies one. */
export type MapView = ComponentType<{lat: number; lon: number}>;

export const MapViewContext = createContext<MapView | undefined>(undefined);
