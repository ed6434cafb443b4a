/** The `API_URL` of the back office under test. Nothing listens there: each test forwards it to its own API. */
export const BACK_OFFICE_API_URL = 'http://localhost:3090';
