import { File, Paths } from "expo-file-system";

/** Removes what a picker left in the cache. A file anywhere else is not ours to remove. */
export const discardCacheCopy = uri => {
	try {
		if (uri.startsWith(Paths.cache.uri)) new File(uri).delete();
	} catch {
		// Gone already, or left for the system, which empties the cache by itself.
	}
};
