export const canDrawMapbox = false;

export const MapboxMap = () => null;
