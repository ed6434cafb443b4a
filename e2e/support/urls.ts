// Distinct from the ports of `npm run dev`, so both can run at once.
export const PREVIEW_PORT = 8092;
export const BACK_OFFICE_PORT = 3091;

export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;
export const BACK_OFFICE_URL = `http://localhost:${BACK_OFFICE_PORT}`;
