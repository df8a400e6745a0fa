// Bundles map-page/ into one HTML string, so that the map loads without a network.
import { createHash } from 'node:crypto';
import { writeFileSync } from 'node:fs';

import { buildSync } from 'esbuild';

function bundleFile(entryPath: string): string {
  const { outputFiles } = buildSync({
    entryPoints: [entryPath],
    bundle: true,
    minify: true,
    write: false,
    target: ['chrome90', 'safari16'],
    // Leaflet's images belong to its default marker and layer control, which the page does not use.
    loader: { '.png': 'empty' },
  });
  return outputFiles.map((file) => file.text).join('');
}

const script = bundleFile('map-page/main.ts');
const styles = bundleFile('map-page/styles.css');

function getHashSource(content: string): string {
  return `'sha256-${createHash('sha256').update(content).digest('base64')}'`;
}

const contentSecurityPolicy = [
  "default-src 'none'",
  "base-uri 'none'",
  "form-action 'none'",
  'img-src data:',
  `script-src ${getHashSource(script)}`,
  `style-src ${getHashSource(styles)}`,
].join('; ');

const html = `<!doctype html>
<html>
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${contentSecurityPolicy}">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1, user-scalable=no">
<style>${styles}</style>
</head>
<body><div id="map"></div><script>${script}</script></body>
</html>`;

writeFileSync('src/features/map/mapPage.generated.json', JSON.stringify({ html }));
