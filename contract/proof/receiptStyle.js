import { html } from "./html.js";

// iOS ignores @page, and is given its margins by the call that prints. What may be paper
// is printed large. A clean stop's lone photo must share the first page, so the rest makes room.
export const RECEIPT_STYLE = html`<style>
	@page {
		size: A4;
		margin: 14mm;
		@bottom-right {
			content: counter(page) " / " counter(pages);
			font: 9px sans-serif;
		}
	}
	@media screen {
		html {
			padding: 20px;
		}
	}
	* {
		box-sizing: border-box;
		margin: 0;
		-webkit-print-color-adjust: exact;
		print-color-adjust: exact;
	}
	body {
		margin: 0 auto;
		max-width: 182mm;
		color: #1b1916;
		background: #fff;
		font:
			500 12px/1.35 Inter,
			-apple-system,
			Roboto,
			Arial,
			sans-serif;
		overflow-wrap: anywhere;
	}
	header,
	.dated {
		display: flex;
		align-items: baseline;
		justify-content: space-between;
		gap: 16px;
	}
	header {
		margin-bottom: 8px;
		padding-bottom: 6px;
		border-bottom: 3px solid #004bd5;
	}
	h2,
	th,
	dt,
	small,
	footer {
		color: #554e46;
		font-size: 10px;
	}
	h2,
	th {
		letter-spacing: 0.7px;
		text-transform: uppercase;
	}
	section {
		margin-top: 8px;
		padding: 8px 12px;
		border: 1px solid #e2ddd6;
		border-radius: 12px;
		-webkit-box-decoration-break: clone;
		box-decoration-break: clone;
	}
	dl {
		display: flex;
		flex-wrap: wrap;
		gap: 3px 24px;
		margin-top: 3px;
	}
	dd {
		white-space: pre-line;
	}
	body > dl > div {
		flex: 1;
	}
	h2,
	.heads {
		break-after: avoid;
	}
	dl,
	li,
	tbody,
	figure,
	.dated,
	.signed {
		break-inside: avoid;
	}
	.fact {
		margin-top: 2px;
	}
	.strong {
		font-weight: 700;
	}
	.statement .fact:first-child {
		font-size: 14px;
		font-weight: 700;
	}
	.problem,
	.badge,
	.amber {
		background: #f9f4eb;
		color: #6a4000;
	}
	.problem,
	.badge {
		padding: 2px 8px;
		border-left: 3px solid #b87000;
		font-weight: 700;
	}
	ul {
		padding: 0 0 0 11px;
	}
	li {
		display: inline-block;
		width: 33%;
		padding-right: 8px;
		font-size: 11px;
		vertical-align: top;
	}
	table {
		width: 100%;
		border-collapse: collapse;
		text-align: left;
	}
	.dated small {
		flex: none;
		max-width: 45%;
	}
	.signed {
		display: flex;
		gap: 16px;
		margin-top: 6px;
		padding-top: 6px;
		border-top: 1px solid #e2ddd6;
		break-before: avoid;
	}
	.signed > :first-child {
		flex: none;
		width: 200px;
		height: 80px;
		object-fit: contain;
	}
	footer,
	figure {
		margin-top: 8px;
	}
	figure {
		display: inline-block;
		width: 50%;
		padding-right: 8px;
		vertical-align: top;
	}
	figure img {
		display: block;
		max-width: 100%;
		max-height: 112mm;
	}
	.paper {
		display: block;
		width: 165mm;
		max-width: 100%;
	}
	.paper img {
		max-height: 245mm;
	}
	.lone {
		display: flex;
		flex-direction: column;
		min-height: 99vh;
	}
	.lone .statement:has(.signed) {
		display: grid;
		grid-template-columns: 1fr 56mm;
		column-gap: 12px;
	}
	.lone .signed {
		display: block;
		grid-area: 1 / 2 / 3;
		margin: 0;
		padding: 0;
		border: 0;
	}
	.lone .signed > :first-child {
		display: block;
		height: 60px;
	}
	.lone main {
		display: grid;
		flex: 1;
		grid-template-columns: 40mm 1fr;
		gap: 8px;
	}
	.lone figure {
		display: grid;
		grid-template-rows: auto 1fr;
		width: auto;
		padding: 0;
	}
	.lone figure div {
		position: relative;
		min-height: 75mm;
	}
	.lone figure img {
		position: absolute;
		max-height: 100%;
	}
</style>`;
