import { useSyncExternalStore } from "react";

const USUAL_PX = 16;

const readScale = () =>
	parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_PX;

const listeners = new Set();
let scale = readScale();

// No event tells of a change to the browser's text size, but a box of one rem follows it.
const oneRem = document.body.appendChild(document.createElement("div"));
oneRem.style.cssText = "position: fixed; width: 1rem";
new ResizeObserver(() => {
	scale = readScale();
	listeners.forEach(listener => listener());
}).observe(oneRem);

const subscribe = listener => {
	listeners.add(listener);
	return () => listeners.delete(listener);
};

export const scalable = size => `${size / USUAL_PX}rem`;

export const useTextScale = () => useSyncExternalStore(subscribe, () => scale);
