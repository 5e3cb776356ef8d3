// In points. iOS ignores the page's own margins, and Android would follow the system's text size.
const MARGIN = 40;
export const A4 = {
	width: 595,
	height: 842,
	textZoom: 100,
	margins: { top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN },
};
