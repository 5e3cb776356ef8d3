// Some seconds after the last tap, a browser opens no picker, and never says so.
export const mayOpenPicker = () => navigator.userActivation.isActive;
