import Mustache from 'mustache';

import { CHART_STYLE } from './chartStyle';

interface Face {
  picture: string;
  label: string;
}

export interface ChartSheet {
  heading: string;
  avatar: string;
  colors: Record<'accent' | 'accentTint' | 'accentLine' | 'text' | 'muted', string>;
  /** The fewer the tasks, the larger their pictures. */
  density: 'roomy' | 'medium' | 'regular' | 'tight';
  days: { weekday: string; date: string; note: string | null }[];
  parts: {
    name: string | null;
    lines: {
      picture: string;
      title: string;
      detail: string;
      cells: { mark: string; face: Face | null }[];
    }[];
  }[];
  key: { mark: string; face: Face | null; meaning: string }[];
}

export interface Chart {
  language: string;
  title: string;
  family: string;
  dates: string;
  proud: string;
  fonts: { display: string; body: string };
  sheets: ChartSheet[];
}

const MARK = `{{#face}}<img class="face" src="{{picture}}" alt="{{label}}">{{/face}}{{^face}}<span class="mark {{mark}}"></span>{{/face}}`;

const PAGE = `<!doctype html>
<html lang="{{language}}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>{{title}}</title>
<style>
@font-face { font-family: Display; font-weight: 700; font-display: swap; src: url("{{{fonts.display}}}"); }
@font-face { font-family: Body; font-display: swap; src: url("{{{fonts.body}}}"); }
{{>style}}
</style>
</head>
<body>
{{#sheets}}
<section class="{{density}}" style="{{#colors}}--accent: {{accent}}; --tint: {{accentTint}}; --line: {{accentLine}}; --muted: {{muted}}; color: {{text}}{{/colors}}">
  <header>
    <img src="{{avatar}}" alt="">
    <div><p class="eyebrow">{{family}}</p><h1>{{heading}}</h1><p>{{dates}}</p></div>
  </header>
  <table>
    <thead>
      <tr><td class="corner"></td>{{#days}}<th scope="col"><b>{{weekday}}</b><small>{{date}}</small>{{#note}}<small class="note">{{note}}</small>{{/note}}</th>{{/days}}</tr>
    </thead>
    {{#parts}}
    <tbody>
      {{#name}}<tr class="part"><td colspan="8" class="eyebrow">{{name}}</td></tr>{{/name}}
      {{#lines}}
      <tr class="line">
        <th scope="row"><div><img src="{{picture}}" alt=""><span>{{title}}<small>{{detail}}</small></span></div></th>
        {{#cells}}<td data-mark="{{mark}}">{{>mark}}</td>{{/cells}}
      </tr>
      {{/lines}}
    </tbody>
    {{/parts}}
  </table>
  <footer>
    <ul>{{#key}}<li>{{>mark}}{{meaning}}</li>{{/key}}</ul>
    <p class="proud">{{proud}}</p>
  </footer>
</section>
{{/sheets}}
</body>
</html>`;

/** Mustache escapes whatever stands between two braces, and all that users typed does. */
export const chartPage = (chart: Chart) => Mustache.render(PAGE, chart, { style: CHART_STYLE, mark: MARK });
