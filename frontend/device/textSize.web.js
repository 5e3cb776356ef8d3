const USUAL_PX = 16;

const scale = parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_PX;

export const scalable = size => `${size / USUAL_PX}rem`;

export const useTextScale = () => scale;
