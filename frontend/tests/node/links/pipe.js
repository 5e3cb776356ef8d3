/** One direction of a link, whose bandwidth its transfers share evenly. */
export const createPipe = (clock, bytesPerMs) => {
	const transfers = new Set();
	let isOpen = true;
	let reckonedAt = clock.now;
	let timer;

	/** Moves the bytes up to now, makes a change, and times the next transfer's end. */
	const reckon = change => {
		const share = isOpen ? ((clock.now - reckonedAt) * bytesPerMs) / transfers.size : 0;
		reckonedAt = clock.now;
		for (const transfer of transfers) {
			const moved = Math.min(share, transfer.left);
			transfer.left -= moved;
			pipe.bytesCarried += moved;
			if (transfer.left < 1 && transfers.delete(transfer)) transfer.onEnd();
		}
		change?.();
		if (timer) clock.clearTimeout(timer);
		const least = Math.min(...[...transfers].map(({ left }) => left));
		const ms = Math.ceil((least * transfers.size) / bytesPerMs);
		timer = isOpen && transfers.size > 0 && clock.setTimeout(reckon, ms);
	};

	const pipe = {
		bytesCarried: 0,
		setOpen: value => reckon(() => (isOpen = value)),
		/** Answers a function that stops the transfer, and says how many bytes were left. */
		carry: (bytes, onEnd) => {
			const transfer = { left: bytes, onEnd };
			reckon(() => transfers.add(transfer));
			return () => {
				reckon(() => transfers.delete(transfer));
				return Math.floor(transfer.left);
			};
		},
	};
	return pipe;
};
