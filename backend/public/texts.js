import { html } from "./parts.js";

export const paragraph = (text, style) => text && html`<p class=${style}>${text}</p>`;
export const muted = text => paragraph(text, "muted");
export const empty = text => paragraph(text, "empty muted");
export const strong = (text, style) => html`<strong class=${style}>${text}</strong>`;
export const badge = (tone, text) =>
	text && html`<span class="badge ${tone}">${text}</span>`;
export const alert = text => text && html`<p class="notice red" role="alert">${text}</p>`;
