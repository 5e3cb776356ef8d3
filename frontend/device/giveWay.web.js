// A browser compiles its JavaScript, so nothing here takes long enough to need it.
export const giveWay = () => undefined;
