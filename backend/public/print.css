@page {
	margin: 12mm;

	@bottom-right {
		content: "Page " counter(page) " of " counter(pages);
		color: #554e46;
		font: 9px sans-serif;
	}
}

:root {
	color-scheme: light;
	print-color-adjust: exact;
}
body {
	background: none;
	zoom: 0.7;
}
header,
nav,
dialog,
.button,
button:not(th *),
.card:has(details):not(:has([open])),
details:not([open]),
summary::after {
	display: none !important;
}
main:has(.attempts)::before {
	content: "Route record";
	color: var(--muted);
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
	max-width: none;
}
#signed-in {
	padding: 0;
}
:is(.stack, .card) > * + * {
	margin-top: 12px;
}
.card {
	box-shadow: none;
	box-decoration-break: clone;
}
.card:not(:has(table, details)),
tr,
.line,
.facts,
.notice {
	break-inside: avoid;
}
h3,
h4,
summary,
.row:has(h3),
tr:has([colspan]) {
	break-after: avoid;
}
