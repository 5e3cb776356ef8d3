:root {
	color-scheme: light dark;
	--page: light-dark(#f0ede7, #060b18);
	--card: light-dark(#ffffff, #0d1424);
	--inset: light-dark(#f7f4ef, #111827);
	--line: light-dark(#e2ddd6, #ffffff12);
	--outline: light-dark(#948776, #556486);
	--shadow: light-dark(#5c4a3a14, #00000040);
	--scrim: light-dark(#1b191666, #00000099);
	--text: light-dark(#1b1916, #ffffff);
	--muted: light-dark(#554e46, #95a4bc);
	--action: #004bd5;
	--blue: light-dark(#003fb1, #78b3fb);
	--green: light-dark(#07533a, #34d399);
	--amber: light-dark(#6a4000, #f5a214);
	--red: light-dark(#97211a, #f98686);
	--blue-tint: light-dark(#1a6bff12, #1a6bff26);
	--green-tint: light-dark(#0b7b5614, #34d3991a);
	--amber-tint: light-dark(#b870001f, #f59e0b1f);
	--red-tint: light-dark(#fef2f2, #ef444412);
}

.blue {
	--tone: var(--blue);
	--tint: var(--blue-tint);
}
.green {
	--tone: var(--green);
	--tint: var(--green-tint);
}
.amber {
	--tone: var(--amber);
	--tint: var(--amber-tint);
}
.red,
.error,
.danger {
	--tone: var(--red);
	--tint: var(--red-tint);
}
.grey {
	--tone: var(--muted);
	--tint: var(--inset);
}

* {
	box-sizing: border-box;
	margin: 0;
	min-width: 0;
}
fieldset {
	padding: 0;
	border: 0;
}
:focus-visible {
	outline: 3px solid var(--blue);
	outline-offset: 2px;
}

body {
	background: var(--page);
	color: var(--text);
	font:
		15px/1.45 Inter,
		system-ui,
		sans-serif;
	font-variant-numeric: tabular-nums;
	overflow-wrap: anywhere;
}

h1 {
	font-size: 20px;
	font-weight: 800;
	letter-spacing: -0.3px;
}
h2 {
	font-size: 26px;
	font-weight: 800;
	letter-spacing: -0.5px;
}
h3 {
	font-size: 18px;
}
a {
	color: var(--blue);
}
ul,
ol {
	list-style: none;
	padding: 0;
}
.muted {
	color: var(--muted);
}
.typed {
	white-space: pre-wrap;
}

label,
dt,
.label {
	color: var(--muted);
	font-size: 12px;
	font-weight: 700;
	letter-spacing: 0.7px;
	text-transform: uppercase;
}
label {
	display: grid;
	gap: 4px;
}

input,
select,
textarea {
	width: 100%;
	min-height: 44px;
	padding: 10px 12px;
	border: 1.5px solid var(--outline);
	border-radius: 14px;
	background: var(--inset);
	color: var(--text);
	font:
		400 16px Inter,
		system-ui,
		sans-serif;
}
textarea {
	resize: vertical;
}
textarea.code {
	height: 45vh;
	font:
		13px/1.5 ui-monospace,
		monospace;
}

button,
.button {
	min-height: 44px;
	padding: 10px 20px;
	border: 1px solid var(--tone, var(--outline));
	border-radius: 16px;
	background: var(--tint, var(--inset));
	color: var(--tone, var(--text));
	font: inherit;
	font-weight: 600;
	text-align: center;
	text-decoration: none;
	white-space: nowrap;
	cursor: pointer;

	&.main {
		border-color: var(--action);
		background: var(--action);
		color: #ffffff;
	}
	&.file {
		white-space: normal;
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
	gap: 12px;
}
.stack {
	gap: 16px;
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
	border: 1px solid var(--line);
	border-radius: 20px;
	background: var(--card);
	box-shadow: 0 4px 10px var(--shadow);
}

.badge,
.notice,
.error {
	border: 1px solid color-mix(in srgb, var(--tone) 25%, transparent);
	border-radius: 10px;
	background: var(--tint);
	color: var(--tone);
}
.badge {
	padding: 2px 8px;
	font-size: 13px;
	font-weight: 700;
}
.notice,
.error {
	padding: 10px 14px;
}

.empty {
	padding: 16px;
	border: 1.5px dashed var(--outline);
	border-radius: 14px;
	color: var(--muted);
	text-align: center;
}
