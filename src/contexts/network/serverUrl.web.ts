/** The server that sent the web build is also its API. */
export const serverUrl = window.location.origin;
