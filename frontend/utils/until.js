/** Resolves once the store's state passes `test`. */
export const until = (store, test) =>
	new Promise(resolve => {
		const check = () => {
			if (!test(store.getState())) return;
			unsubscribe();
			resolve();
		};
		const unsubscribe = store.subscribe(check);
		check();
	});
