export const mayOpenPicker = () => true;
