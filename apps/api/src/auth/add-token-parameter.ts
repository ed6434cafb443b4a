export function addTokenParameter(address: string, token: string): URL {
  const url = new URL(address);
  url.searchParams.set('token', token);
  return url;
}
