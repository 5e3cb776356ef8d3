import { isolated } from "../words/direction.js";
import { html } from "./html.js";

export const section = (heading, content, style) =>
	html`<section class="${style}">
		<h2>${heading}</h2>
		${content}
	</section>`;

export const picture = ({ pictures, tell }, id, label) =>
	pictures.get(id)
		? html`<img src="${pictures.get(id)}" alt="${label}" />`
		: html`<p class="absent">${tell("receipt.noPicture")}</p>`;

export const fact = ({ text, isProblem, items = [] }) =>
	html`<p class="fact ${isProblem && "problem"} ${items.length > 0 && "heads"}">
			${text}
		</p>
		${
			items.length > 0 &&
			html`<ul>
				${items.map(item => html`<li>${item}</li>`)}
			</ul>`
		}`;

/** Each value that there is, under the receipt's word for its key. */
export const details = ({ tell }, values) =>
	html`<dl>
		${Object.entries(values).map(
			([key, value]) =>
				value &&
				html`<div>
					<dt>${tell(`receipt.${key}`)}</dt>
					<dd>${isolated(value)}</dd>
				</div>`,
		)}
	</dl>`;

/** Nothing if there are no `rows`, which are `[what, when]`. */
export const datedList = (heading, rows, style) =>
	rows.length > 0 &&
	section(
		heading,
		rows.map(
			([what, when]) =>
				html`<p class="dated"><strong>${what}</strong> <small>${when}</small></p>`,
		),
		style,
	);
