import { html } from "./html.js";

// iOS ignores @page, and is given its margins by the call that prints.
export const RECEIPT_STYLE = html`<style>
	@page {
		size: A4;
		margin: 14mm;
		@bottom-right {
			content: "Page " counter(page) " of " counter(pages);
			color: #554e46;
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
		-webkit-print-color-adjust: exact;
		print-color-adjust: exact;
	}
	body {
		margin: 0 auto;
		max-width: 182mm;
		color: #1b1916;
		background: #fff;
		font:
			500 13px/1.4 Inter,
			-apple-system,
			Roboto,
			"Helvetica Neue",
			Arial,
			sans-serif;
		overflow-wrap: anywhere;
	}
	h1,
	h2,
	p,
	ul,
	figure {
		margin: 0;
		padding: 0;
	}
	h1 {
		font-size: 24px;
		font-weight: 800;
		letter-spacing: -0.3px;
	}
	h2,
	th,
	.label {
		color: #554e46;
		font-size: 10.5px;
		font-weight: 700;
		letter-spacing: 0.7px;
		text-transform: uppercase;
	}
	h2 {
		margin-bottom: 6px;
		break-after: avoid;
	}
	header {
		display: flex;
		align-items: flex-start;
		justify-content: space-between;
		gap: 16px;
		padding-bottom: 10px;
		border-bottom: 3px solid #004bd5;
	}
	section {
		margin-top: 10px;
		padding: 10px 14px;
		border: 1px solid #e2ddd6;
		border-radius: 14px;
		-webkit-box-decoration-break: clone;
		box-decoration-break: clone;
	}
	section.amber {
		background: #f9f4eb;
		border-color: #eeddc2;
	}
	ul {
		list-style: none;
	}
	li,
	tbody,
	figure,
	.signed {
		break-inside: avoid;
	}
	.fact {
		padding: 1px 0;
	}
	.fact:first-of-type,
	.strong {
		font-weight: 700;
	}
	.fact.problem {
		margin: 3px 0;
		padding: 2px 8px;
		border-left: 3px solid #b87000;
		background: #f9f4eb;
	}
	.muted {
		color: #554e46;
	}
	.typed {
		white-space: pre-line;
	}
	.dated li {
		display: flex;
		justify-content: space-between;
		gap: 16px;
	}
	.dated .muted {
		flex: none;
		max-width: 45%;
		font-size: 11px;
	}
	.heads {
		break-after: avoid;
	}
	.problem {
		color: #6a4000;
		font-weight: 700;
	}
	.items,
	.photos {
		font-size: 0;
	}
	.items {
		margin: 2px 0 4px;
	}
	.items li {
		display: inline-block;
		width: 33.3%;
		padding: 1px 8px 1px 0;
		font-size: 11px;
		vertical-align: top;
	}
	.badges {
		display: flex;
		flex: none;
		flex-direction: column;
		align-items: flex-end;
		gap: 3px;
	}
	.badge {
		padding: 2px 10px;
		border: 1px solid #e2ddd6;
		border-radius: 10px;
		background: #f7f4ef;
		font-weight: 700;
	}
	.badge.green {
		background: #ebf4f1;
		border-color: #c4dfd6;
		color: #07533a;
	}
	.badge.amber {
		background: #f9f4eb;
		border-color: #eeddc2;
		color: #6a4000;
	}
	.signed {
		display: flex;
		gap: 16px;
		margin-top: 8px;
		padding-top: 8px;
		border-top: 1px solid #e2ddd6;
		break-before: avoid;
	}
	.signed img,
	.signed .absent {
		flex: none;
		width: 200px;
		height: 96px;
	}
	figcaption {
		padding-top: 2px;
	}
	.signed p + .label {
		margin-top: 4px;
	}
	table {
		width: 100%;
		border-collapse: collapse;
	}
	th,
	td {
		padding: 2px 10px 2px 0;
		text-align: left;
		vertical-align: top;
	}
	th {
		white-space: nowrap;
	}
	tbody + tbody {
		border-top: 1px solid #e2ddd6;
	}
	.crew {
		display: inline-block;
		margin-right: 12px;
	}
	figure {
		display: inline-block;
		width: 33.3%;
		padding: 0 8px 4px 0;
		vertical-align: top;
		font-size: 11px;
	}
	figure img,
	figure .absent {
		display: block;
		width: 100%;
		height: 150px;
		border-radius: 10px;
		background: #f7f4ef;
	}
	img {
		object-fit: contain;
	}
	.absent {
		padding: 12px;
		color: #554e46;
	}
	footer {
		margin-top: 10px;
		color: #554e46;
		font-size: 10.5px;
	}
</style>`;
