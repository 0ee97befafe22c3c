// A browser makes room for its keyboard by itself.
export { Fragment as AboveKeyboard, Fragment as KeyboardProvider } from 'react';
