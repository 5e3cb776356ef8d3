.trouble {
	font-weight: 600;
}
.void {
	color: var(--muted);
	font-weight: 400;
	text-decoration: line-through;
}
.stop-title {
	display: flex;
	align-items: start;
	gap: 8px;

	> .badge:first-child {
		flex: none;
		min-width: 28px;
		padding: 1px 4px;
		text-align: center;
	}
}

.card:has(.attempts) {
	padding: 8px 16px;
}
.attempts {
	width: 100%;
	border-collapse: collapse;
	font-size: 13px;
	line-height: 20px;

	th,
	td {
		padding: 6px 10px 6px 0;
		text-align: left;
		vertical-align: top;
		overflow-wrap: normal;
	}
	tbody tr {
		border-top: var(--line);
	}
	button {
		display: block;
		margin-block: -2px;
	}
	.muted {
		font-size: 12px;
		font-weight: 400;
	}
	.trouble {
		margin-bottom: 4px;
		padding-left: 6px;
		line-height: 18px;
		border-left: 2px solid;
	}
	thead,
	.unbroken {
		white-space: nowrap;
	}
	[scope="row"],
	[data-name="Exception"] {
		width: 23%;
		overflow-wrap: anywhere;
	}
	[data-name="Signer"] {
		width: 11%;
		overflow-wrap: anywhere;
	}
	.total {
		border-top-color: var(--outline);
		font-weight: 700;
	}

	/* With no room for columns, each cell has its name above it. */
	@media screen and (width < 1140px) {
		thead,
		td:empty {
			display: none;
		}
		tr {
			display: flex;
			flex-wrap: wrap;
		}
		[scope="row"],
		[data-name="Exception"],
		[data-name="Signer"] {
			width: 100%;
		}
		td:not(:has(> button:only-child))::before {
			content: attr(data-name);
			display: block;
			color: var(--muted);
			font-weight: 700;
		}
	}
}

svg {
	path {
		fill: none;
		stroke: var(--blue);
		stroke-width: 2.5;
		stroke-linecap: round;
		stroke-linejoin: round;
		vector-effect: non-scaling-stroke;
	}
	.planned {
		stroke: var(--outline);
		stroke-opacity: 0.55;
		stroke-width: 8;
	}
	.gap {
		stroke-dasharray: 1 6;
	}
	circle {
		fill: currentColor;
		stroke: var(--card);
	}
	text {
		fill: var(--card);
		font: 700 12px system-ui;
		text-anchor: middle;
		dominant-baseline: central;
	}
}
.sketch {
	width: 100%;
	max-height: 420px;
}

.statuses {
	columns: 200px;
	column-gap: 24px;
	column-rule: var(--line);

	li {
		display: grid;
		grid-template-columns: auto 1fr auto;
		gap: 8px;
		break-inside: avoid;
	}
}

details {
	border-top: var(--line);

	> * {
		padding-block: 8px;
	}
	summary {
		cursor: pointer;
	}
	summary::after {
		content: "";
		flex: none;
		margin: 7px 4px;
		border: 5px solid transparent;
		border-left-color: var(--muted);
		border-right: 0;
	}
	&[open] summary::after {
		rotate: 90deg;
	}
}
