export const copyText = async (text: string) => navigator.clipboard.writeText(text);

/** A page cannot open the browser's settings. */
export const openAppSettings = undefined;
