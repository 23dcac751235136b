export interface ApiPath {
  /** The path without its query string, for example `entry/1001/`. */
  pathname: string;
  /** Returns null when the query parameter is absent or not a positive integer. */
  getQueryInteger(name: string): number | null;
}

export function parseApiPath(path: string): ApiPath {
  const [pathname = '', query = ''] = path.split('?');
  const parameters = new Map(query.split('&').map((pair) => pair.split('=') as [string, string]));
  return {
    pathname,
    getQueryInteger(name) {
      const value = Number(parameters.get(name));
      return Number.isInteger(value) && value > 0 ? value : null;
    },
  };
}
