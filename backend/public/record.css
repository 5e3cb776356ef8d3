.small {
	font-size: 13px;
}
.trouble {
	color: var(--amber);
	font-weight: 700;
}
.spoken {
	position: absolute;
	overflow: hidden;
	width: 1px;
	height: 1px;
	clip-path: inset(50%);
}
.print-only {
	display: none;
	width: 100%;
}
button.plain {
	position: relative;
	min-height: 24px;
	padding: 0;
	border: 0;
	border-radius: 4px;
	background: none;
	color: var(--blue);
	text-align: left;
	white-space: normal;

	&:hover {
		text-decoration: underline;
	}
}

.stop-number {
	display: grid;
	place-items: center;
	flex: none;
	min-width: 30px;
	height: 30px;
	padding-inline: 3px;
	border-radius: 10px;
	background: var(--tint);
	color: var(--tone);
	font-weight: 800;
}

.attempts {
	container-type: inline-size;
	font-variant-numeric: normal;
	padding: 8px 16px;

	table {
		width: 100%;
		border-collapse: collapse;
		font-size: 13px;
		line-height: 20px;
	}
	th,
	td {
		padding: 8px 10px 8px 0;
		text-align: left;
		vertical-align: top;
	}
	td,
	thead {
		overflow-wrap: normal;
	}
	tbody tr {
		border-top: 1px solid var(--line);
	}
	.muted {
		font-size: 0.9em;
		font-weight: 400;
	}
	th > div {
		display: flex;
		align-items: start;
		gap: 8px;
	}
	button {
		display: block;
		margin-block: -2px;
	}
	.stop-number {
		min-width: 26px;
		height: 26px;
		margin-top: -3px;
	}
	th button {
		color: inherit;
		font-weight: 700;
	}
	.badge {
		display: inline-block;
		padding: 0 4px;
		font-size: 0.9em;
		line-height: 18px;
	}
	[scope="row"] {
		width: 22%;
	}
	[data-name="Exception"] {
		width: 24%;
		overflow-wrap: anywhere;

		> * + * {
			margin-top: 4px;
		}
		.trouble {
			padding-left: 6px;
			border-left: 2px solid;
			font-weight: 600;
			line-height: 18px;
		}
	}
	[data-name="Signer"] {
		width: 11%;
		padding-right: 0;
		overflow-wrap: anywhere;
	}
	:is([data-name="On site"], [data-name="Waiting"], [data-name="Late?"], thead) {
		white-space: nowrap;
	}
	.short {
		white-space: nowrap;
	}
	.wide th {
		padding-block: 5px;
		color: var(--muted);
	}
	.total {
		border-top-color: var(--outline);
		font-weight: 700;
	}
}

@media screen {
	@container (width < 720px) {
		.attempts {
			thead,
			td:empty {
				display: none;
			}
			tr {
				display: flex;
				flex-wrap: wrap;
				gap: 6px 12px;
				padding-block: 10px;
			}
			tbody tr:first-child {
				border-top: 0;
			}
			:is(th, td, .wide th) {
				padding: 0;
			}
			:is([scope="row"], [data-name="Exception"]) {
				width: 100%;
			}
			[data-name="Signer"] {
				display: flex;
				flex-wrap: wrap;
				align-items: baseline;
				gap: 8px;
				width: 100%;
			}
			[data-name="Signer"]:not(:has(p))::before {
				display: none;
			}
			td::before {
				content: attr(data-name);
				display: block;
				color: var(--muted);
				font-size: 12px;
				font-weight: 700;
				text-transform: uppercase;
			}
		}
	}
}

.sketch {
	width: 100%;
	max-height: 420px;
	border-radius: 14px;
	background: var(--inset);

	path {
		fill: none;
		stroke-linecap: round;
		stroke-linejoin: round;
		vector-effect: non-scaling-stroke;
	}
	.planned {
		stroke: var(--outline);
		stroke-opacity: 0.55;
		stroke-width: 8;
	}
	.driven,
	.gap {
		stroke: var(--blue);
		stroke-width: 2.5;
	}
	.gap {
		stroke-dasharray: 1 6;
	}
	circle {
		fill: var(--tone);
		stroke: var(--card);
		stroke-width: 1.5;
	}
	text {
		fill: var(--card);
		font-size: 12px;
		font-weight: 700;
		text-anchor: middle;
		dominant-baseline: central;
	}
}
.legend {
	column-gap: 20px;
}
.key {
	width: 24px;
	border-top: 3px solid var(--blue);

	&.planned {
		border-top: 8px solid var(--outline);
		opacity: 0.55;
	}
	&.gap {
		border-top-style: dotted;
	}
}

.statuses {
	columns: 200px;
	column-gap: 24px;
	column-rule: 1px solid var(--line);

	li {
		display: flex;
		gap: 8px;
		padding-block: 1px;
		break-inside: avoid;
	}
	.muted {
		flex: none;
	}
}

.folds {
	details {
		border-top: 1px solid var(--line);
	}
	summary {
		display: flex;
		align-items: center;
		gap: 10px;
		padding-block: 8px;
		cursor: pointer;

		.grow {
			flex-basis: 0;
		}
		.badge {
			max-width: 40%;
		}
		&::after {
			content: "";
			flex: none;
			width: 8px;
			height: 8px;
			margin-inline: 4px;
			border: solid var(--muted);
			border-width: 0 2px 2px 0;
			rotate: -45deg;
		}
	}
	[open] > summary::after {
		rotate: 45deg;
	}
	details > .stack {
		gap: 12px;
		padding-block: 4px 16px;
	}
	button {
		position: relative;
	}
}

.statement {
	padding: 10px 14px;
	border-radius: 14px;
	background: var(--inset);
	font-size: 14px;
}

dialog:has(.receipt) {
	width: min(820px, 100% - 16px);
	max-width: none;
}
.card.receipt {
	display: flex;
	flex-direction: column;
	height: calc(100dvh - 48px);

	iframe {
		flex: 1;
		border: 1px solid var(--line);
		border-radius: 14px;
		background: #ffffff;
		color-scheme: light;
	}
}

@page {
	margin: 12mm;

	@bottom-right {
		content: "Page " counter(page) " of " counter(pages);
		color: #554e46;
		font: 9px sans-serif;
	}
}

@media print {
	:root {
		color-scheme: light;
		print-color-adjust: exact;
	}
	body {
		background: none;
		zoom: 0.72;
	}
	.top,
	nav,
	dialog,
	.screen-only,
	.folds > .row button,
	.folds:not(:has([open])),
	.folds details:not([open]),
	summary::after {
		display: none !important;
	}
	.print-only {
		display: block;
	}
	a {
		color: inherit;
		text-decoration: none;
	}
	/* Grids break badly across pages. */
	#signed-in,
	.stack,
	.card {
		display: block;
	}
	#signed-in {
		max-width: none;
		padding: 0;
	}
	:is(.stack, .card) > * + * {
		margin-top: 12px;
	}
	.card {
		box-shadow: none;
		box-decoration-break: clone;
	}
	.card:not(.attempts, .folds),
	tr,
	.lines > li,
	.facts,
	.notice {
		break-inside: avoid;
	}
	h3,
	h4,
	summary,
	.folds > .row,
	tr.wide {
		break-after: avoid;
	}
	.attempts :is(th, td) {
		padding-block: 5px;
	}
}
