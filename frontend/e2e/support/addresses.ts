export const API_PORT = 8010;
export const APP_PORT = 8091;
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const APP_URL = `http://127.0.0.1:${APP_PORT}`;
