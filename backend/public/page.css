header {
	min-height: 69px;
	padding: 12px min(24px, 4vw);
	border-bottom: var(--line);
	background: var(--card);
}
#signed-out {
	max-width: 420px;
	margin: 10vh auto;
}
#signed-in {
	display: grid;
	grid-template-columns: 320px 1fr;
	gap: 24px;
	max-width: 1400px;
	margin: auto;
	padding: min(24px, 4vw);
}

nav {
	position: sticky;
	top: 24px;
	overflow: auto;
	grid-auto-rows: max-content;
	max-height: calc(100vh - 48px);
	/* Room for the focus ring. */
	margin: -5px;
	padding: 5px;

	h2 {
		margin-block: 6px;
	}
	.card {
		overflow: hidden;
		gap: 0;
		padding: 0;
	}
	li + li {
		border-top: var(--line);
	}
	li > * {
		display: block;
		padding: 12px 16px;
		color: inherit;
		text-decoration: none;
		outline-offset: -3px;
	}
	li > a:hover {
		background: var(--inset);
	}
	li > a[aria-current] {
		background: var(--blue-tint);
		box-shadow: inset 4px 0 var(--blue);
	}
}

.columns {
	display: grid;
	grid-template-columns: repeat(auto-fit, minmax(min(380px, 100%), 1fr));
	gap: 14px;
}
form .columns {
	grid-template-columns: repeat(auto-fit, minmax(min(190px, 100%), 1fr));
}
.facts {
	align-items: start;
	gap: 12px 32px;
}
.line {
	display: grid;
	grid-template-columns: minmax(110px, 28%) 1fr;
	gap: 4px 16px;
	padding-block: 10px;
	border-top: var(--line);

	> :last-child {
		gap: 10px;
	}
}
.notice.entry {
	gap: 8px;

	a {
		color: inherit;
		line-height: 2;
	}
	label {
		width: 100%;
	}
}

.picture {
	display: block;
	min-width: 48px;
	max-width: 100%;
	height: 120px;
	border: 1px solid var(--outline);
	border-radius: 12px;
	background: #ffffff;
	object-fit: contain;
}

.thread {
	overflow: auto;
	max-height: 420px;

	li {
		max-width: 85%;
	}
	.dispatcher {
		justify-self: end;
		background: var(--blue-tint);
	}
}

dialog {
	max-width: 440px;
	margin: auto;
	padding: 0;
	border: 0;
	background: none;
	color: inherit;

	&::backdrop {
		background: light-dark(#1b191666, #00000099);
	}
	&:has(.receipt) {
		width: 820px;
		max-width: calc(100% - 16px);
	}
}
.receipt {
	width: 100%;
	height: calc(100dvh - 160px);
	border: var(--line);
	border-radius: 14px;
	background: #ffffff;
	color-scheme: light;
}

@media screen and (width < 860px) {
	nav {
		position: static;
		max-height: 40vh;
		border-bottom: 1px solid var(--outline);
	}
	#signed-in,
	.line {
		grid-template-columns: 1fr;
	}
}
