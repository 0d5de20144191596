/** Not the ports of `npm run dev`, so that both can run at once. */
export const BACKEND_PORT = 3100;
export const APP_PORT = 8181;
