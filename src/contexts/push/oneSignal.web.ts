// A browser gets no push. The server emails what must not be missed.
export const startPush = () => undefined;
export const logInToPush = () => undefined;
export const logOutOfPush = () => undefined;
export const askForPush = async () => undefined;
