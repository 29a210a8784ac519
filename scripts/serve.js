// A plain static server for dist/web, on loopback.
const { createServer } = require('node:http');
const sirv = require('sirv');

/** Resolves with the site's address. Port 0 takes any free one. */
function serve(port = 0) {
  const server = createServer(sirv('dist/web', { etag: true }));
  return new Promise((resolve) => {
    server.listen(port, '127.0.0.1', () =>
      resolve({ url: `http://127.0.0.1:${server.address().port}`, close: () => server.close() }),
    );
  });
}

module.exports = { serve };
