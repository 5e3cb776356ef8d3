export const discardCacheCopy = uri => URL.revokeObjectURL(uri);
