.top {
	display: flex;
	flex-wrap: wrap;
	align-items: center;
	gap: 12px;
	min-height: 69px;
	padding: 12px 24px;
	border-bottom: 1px solid var(--line);
	background: var(--card);
}

.question > .notice {
	display: grid;
	gap: 8px;

	li {
		padding-block: 4px;
	}
	a {
		color: inherit;
	}
	button {
		justify-self: start;
	}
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
	padding: 24px;
}

nav {
	overflow: auto;
	max-height: calc(100vh - 48px);
	position: sticky;
	top: 24px;
	margin: -5px;
	padding: 5px;
	grid-auto-rows: max-content;
	display: grid;
	align-content: start;
	gap: 20px;

	section {
		display: grid;
		gap: 8px;
	}
	ul {
		overflow: hidden;
		border: 1px solid var(--line);
		border-radius: 18px;
		background: var(--card);
	}
	li + li {
		border-top: 1px solid var(--line);
	}
	li > * {
		display: grid;
		gap: 2px;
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
	gap: 16px;
}
.pairs {
	display: grid;
	grid-template-columns: repeat(auto-fit, minmax(min(190px, 100%), 1fr));
	gap: 12px;
}

.facts {
	display: flex;
	flex-wrap: wrap;
	gap: 12px 32px;
}

.lines > li {
	display: grid;
	grid-template-columns: minmax(110px, 28%) 1fr;
	gap: 4px 16px;
	padding: 10px 0;
	border-top: 1px solid var(--line);

	> * {
		display: grid;
		align-content: start;
		justify-items: start;
		gap: 4px;
	}
	> :last-child {
		gap: 10px;
	}
}

.entry {
	display: grid;
	justify-items: start;
	gap: 4px;
}
.void {
	color: var(--muted);
	font-weight: 400;
	text-decoration: line-through;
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
}
.thread ol {
	display: grid;
	gap: 8px;
}
.bubble {
	display: grid;
	justify-self: start;
	gap: 4px;
	max-width: 85%;
	padding: 10px 14px;
	border: 1px solid var(--line);
	border-radius: 16px;
	background: var(--inset);

	&.dispatcher {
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
}
dialog::backdrop {
	background: var(--scrim);
}

@media screen and (width < 860px) {
	nav {
		position: static;
		max-height: 40vh;
		border-bottom: 1px solid var(--outline);
	}
	.top {
		padding-inline: 16px;
	}
	#signed-in {
		grid-template-columns: 1fr;
		padding: 16px;
	}
	.lines > li {
		grid-template-columns: 1fr;
	}
}
