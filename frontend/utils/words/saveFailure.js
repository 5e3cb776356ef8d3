// Android's SQLite, iOS's file system and a browser each say it in their own way.
const NO_ROOM = /\bfull\b|SQLITE_FULL|\bspace\b|quota|Code=640/i;
export const isStorageFull = error => NO_ROOM.test(`${error?.name} ${error?.message}`);

export const describeSaveFailure = error =>
	isStorageFull(error)
		? "Not saved: the phone's storage is full. Free some space, then try again."
		: "Not saved: the phone could not write to its storage. Try again.";

export const throwSaveFailure = cause => {
	throw new Error(describeSaveFailure(cause), { cause });
};
