/** The server that serves the web app is its API too. */
export const API_URL = `${window.location.origin}/api`;
