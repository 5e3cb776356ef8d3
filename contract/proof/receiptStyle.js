import { html } from "./html.js";

// iOS ignores @page, and is given its margins by the call that prints.
export const RECEIPT_STYLE = html`<style>
	@page {
		size: A4;
		margin: 14mm;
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
	tr,
	figure,
	.signed,
	.whole {
		break-inside: avoid;
	}
	.fact {
		padding: 2px 0;
		break-after: auto;
	}
	.fact:first-of-type,
	.strong {
		font-weight: 700;
	}
	.heads {
		break-after: avoid;
	}
	.problem {
		color: #6a4000;
		font-weight: 700;
	}
	.items {
		display: block;
		margin: 2px 0 4px;
		font-size: 11px;
	}
	.items li {
		display: inline-block;
		width: 33%;
		padding-right: 8px;
		vertical-align: top;
	}
	.badge {
		flex: none;
		padding: 4px 10px;
		border: 1px solid #c4dfd6;
		border-radius: 10px;
		background: #ebf4f1;
		color: #07533a;
		font-weight: 700;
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
	}
	.signed img,
	.signed .absent {
		flex: none;
		width: 210px;
		height: 112px;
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
		overflow-wrap: normal;
	}
	figure {
		display: inline-block;
		width: 33%;
		padding: 0 8px 6px 0;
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
