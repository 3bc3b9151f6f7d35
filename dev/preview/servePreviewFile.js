const fs = require('node:fs');
const path = require('node:path');

const projectRoot = path.join(__dirname, '../..');
const FONT_WEIGHTS = ['Regular', 'Medium', 'SemiBold', 'Bold'];
const ASSET_PATHS = [
  'assets/icon.svg',
  ...FONT_WEIGHTS.map(weight => `assets/fonts/Commissioner-${weight}.ttf`),
  'node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf',
  'node_modules/sql.js/dist/sql-wasm-browser.wasm',
];
const FILE_PATHS_BY_URL = new Map([
  ['/preview', 'dev/preview/index.html'],
  ...ASSET_PATHS.map(assetPath => [
    `/preview/${path.basename(assetPath)}`,
    assetPath,
  ]),
]);
const CONTENT_TYPES = {
  '.html': 'text/html; charset=utf-8',
  '.svg': 'image/svg+xml',
  '.ttf': 'font/ttf',
  '.wasm': 'application/wasm',
};

function servePreviewFile(request, response, next) {
  const filePath = FILE_PATHS_BY_URL.get(request.url.split('?')[0]);
  if (!filePath) {
    next();
    return;
  }
  response.setHeader('Content-Type', CONTENT_TYPES[path.extname(filePath)]);
  fs.createReadStream(path.join(projectRoot, filePath)).pipe(response);
}

module.exports = { servePreviewFile };
