let frame;

// expo-print would print the app's own page.
export const printHtml = html =>
	new Promise(resolve => {
		frame?.remove();
		frame = Object.assign(document.createElement("iframe"), {
			title: "Print",
			sandbox: "allow-modals allow-same-origin",
			style: "position: fixed; width: 0; height: 0; border: 0; visibility: hidden",
			srcdoc: html,
			onload: ({ target }) => resolve(target.contentWindow.print()),
		});
		document.body.append(frame);
	});
