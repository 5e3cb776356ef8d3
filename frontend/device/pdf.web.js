import { files } from "./files.js";
import { printHtml } from "./printer.js";

export const pictureSource = files.uri;

// A browser makes its PDFs in the print dialogue.
export const shareAsPdf = html => printHtml(html);
