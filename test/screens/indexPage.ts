import { readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import mustache from 'mustache';
import { photoName, STATES, VIEWS } from './views';

const TEMPLATE = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<title>Tidyfinch screens</title>
<style>
  body { margin: 24px; font-family: system-ui; background: #cfd6d0; }
  div { display: flex; gap: 12px; align-items: start; overflow-x: auto; }
  figure { margin: 0; }
  img { zoom: 0.6; border-radius: 16px; }
</style>
<h1>Tidyfinch screens</h1>
{{#rows}}
<h2>{{screen}}, {{state}}</h2>
<div>
  {{#photos}}
  <figure><figcaption>{{view}}</figcaption><a href="{{file}}"><img src="{{file}}" alt="{{file}}" loading="lazy"></a></figure>
  {{/photos}}
</div>
{{/rows}}`;

/** Lists every photograph in the folder, those of earlier runs too. */
export async function writeIndexPage(folder: string) {
  const files = (await readdir(folder)).filter((file) => file.endsWith('.png'));
  const screens = new Set(files.map((file) => file.slice(0, file.indexOf('.'))));
  const photosOf = (screen: string, state: string) =>
    Object.keys(VIEWS)
      .map((view) => ({ view, file: photoName(screen, state, view) }))
      .filter(({ file }) => files.includes(file));
  const rows = [...screens]
    .flatMap((screen) => STATES.map((state) => ({ screen, state, photos: photosOf(screen, state) })))
    .filter(({ photos }) => photos.length > 0);

  const page = path.join(folder, 'index.html');
  await writeFile(page, mustache.render(TEMPLATE, { rows }));
  return page;
}
