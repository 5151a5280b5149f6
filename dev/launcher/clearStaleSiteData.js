const COOKIE = 'hashmark-data';

/**
 * Every run is served from one origin, so a browser would carry the demo's stories and sign-in into
 * a `--team` or `--fresh` run. This has it forget them when the data behind the app is another.
 */
module.exports = (dataId) => (serveBundle) => (request, response, next) => {
  const lastSeen = new RegExp(`${COOKIE}=([^;]+)`).exec(request.headers.cookie ?? '')?.[1];
  if (lastSeen && lastSeen !== dataId) response.setHeader('Clear-Site-Data', '"storage"');
  response.setHeader('Set-Cookie', `${COOKIE}=${dataId}; Path=/; Max-Age=31536000`);
  return serveBundle(request, response, next);
};
