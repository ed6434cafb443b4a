/** Browser tests run one API each, and name it in local storage. */
export const API_URL: string =
  localStorage.getItem('preview.apiUrl') ?? process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:3000';
