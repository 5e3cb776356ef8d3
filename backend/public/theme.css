:root {
	color-scheme: light dark;
	--page: light-dark(#f0ede7, #060b18);
	--card: light-dark(#ffffff, #0d1424);
	--inset: light-dark(#f7f4ef, #111827);
	--line: 1px solid light-dark(#e2ddd6, #ffffff12);
	--outline: light-dark(#948776, #556486);
	--text: light-dark(#1b1916, #ffffff);
	--muted: light-dark(#554e46, #95a4bc);
	--blue: light-dark(#003fb1, #78b3fb);
	--blue-tint: light-dark(#1a6bff12, #1a6bff26);
}

:where(button, .button) {
	color: var(--text);
}
/* A tone colours a badge, a notice, a button or a pin. */
a:where(:not(.button)),
.blue {
	--tint: var(--blue-tint);
	color: var(--blue);
}
.green {
	--tint: light-dark(#0b7b5614, #34d3991a);
	color: light-dark(#07533a, #34d399);
}
.amber,
.trouble {
	--tint: light-dark(#b870001f, #f59e0b1f);
	color: light-dark(#6a4000, #f5a214);
}
.red {
	--tint: light-dark(#fef2f2, #ef444412);
	color: light-dark(#97211a, #f98686);
}
.grey,
.muted {
	--tint: var(--inset);
	color: var(--muted);
}

* {
	box-sizing: border-box;
	min-width: 0;
	margin: 0;
}
:focus-visible {
	outline: 3px solid var(--blue);
	outline-offset: 2px;
}
body {
	background: var(--page);
	color: var(--text);
	font: 15px/1.45 system-ui;
	overflow-wrap: anywhere;
}
ul,
ol,
fieldset {
	padding: 0;
	border: 0;
	list-style: none;
}

h1 {
	font-size: 20px;
}
h2 {
	font-size: 26px;
}
/* People's own line breaks stay. */
p,
dd,
strong {
	white-space: pre-wrap;
}
.small {
	font-size: 13px;
}
label,
dt,
.label {
	color: var(--muted);
	font: 700 12px/1.45 system-ui;
	letter-spacing: 0.7px;
	text-transform: uppercase;
}

input,
select,
textarea,
button,
.button {
	min-height: 44px;
	padding: 10px 12px;
	border: 1px solid var(--outline);
	border-radius: 16px;
	background: var(--inset);
}
label > * {
	width: 100%;
	margin-top: 4px;
	color: var(--text);
	font: 16px system-ui;
	resize: vertical;
}
textarea.code {
	height: 45vh;
	font: 13px/1.5 monospace;
}

button,
.button {
	padding-inline: 20px;
	font: inherit;
	font-weight: 600;
	text-align: center;
	text-decoration: none;
	cursor: pointer;

	&.main {
		border-color: transparent;
		background: #004bd5;
		color: #ffffff;
	}
	&.plain {
		min-height: 24px;
		padding: 0;
		border: 0;
		border-radius: 4px;
		background: none;
		text-align: left;
	}
	&.plain:hover {
		text-decoration: underline;
	}
	&:active {
		scale: 0.97;
	}
	&:disabled {
		opacity: 0.6;
	}
}

.card,
.stack,
form {
	display: grid;
	align-content: start;
	gap: 14px;
}
.entry {
	display: grid;
	place-content: start stretch;
	justify-items: start;
	gap: 4px;
}
.row {
	display: flex;
	flex-wrap: wrap;
	align-items: center;
	gap: 8px;
}
.grow {
	flex: 1 1 auto;
}

.card {
	padding: 20px;
	border: var(--line);
	border-radius: 20px;
	background: var(--card);
	box-shadow: 0 4px 10px light-dark(#5c4a3a14, #00000040);
}
.inset,
.notice,
.empty {
	padding: 10px 14px;
	border-radius: 14px;
}
.inset {
	border: var(--line);
	background: var(--inset);
}
.empty {
	border: 1.5px dashed var(--outline);
	text-align: center;
}
.badge,
.notice,
button.red {
	border: 1px solid color-mix(in srgb, currentColor 25%, transparent);
	background: var(--tint);
}
.badge {
	display: inline-block;
	padding: 2px 8px;
	border-radius: 10px;
	font-size: 13px;
	font-weight: 700;
}
