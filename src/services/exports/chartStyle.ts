/** Upright, and short enough for both A4 and Letter. A list too long for one page runs on to another. */
export const CHART_STYLE = `
@page { margin: 12mm; }
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { font: 11pt/1.2 Body, system-ui, sans-serif; overflow-wrap: anywhere; }
small { display: block; font-size: 8.5pt; color: var(--muted); }
th { font-weight: normal; }
h1, b, .proud { font-family: Display, Georgia, serif; font-weight: 700; }
.eyebrow { font-size: 8.5pt; letter-spacing: 0.12em; text-transform: uppercase; color: var(--accent); }

section + section { break-before: page; }
.roomy { --picture: 16mm; --mark: 12mm; --gap: 3mm; --title: 13pt; }
.medium { --picture: 13mm; --mark: 11mm; --gap: 2mm; --title: 12pt; }
.regular { --picture: 10mm; --mark: 9mm; --gap: 1.3mm; --title: 11pt; }
.tight { --picture: 7mm; --mark: 6.5mm; --gap: 0.7mm; --title: 9.5pt; }

header { display: flex; align-items: center; gap: 6mm; padding: 4mm 7mm; border-radius: 7mm; background: var(--tint); }
header img { width: 22mm; height: 22mm; }
h1 { font-size: 27pt; }

table { width: 100%; margin-top: 4mm; border-collapse: collapse; table-layout: fixed; }
tr, footer { break-inside: avoid; }
.corner { width: 36%; }
thead th { padding-bottom: 1.5mm; vertical-align: top; }
thead b { font-size: 12.5pt; color: var(--accent); }
.note { margin: 0.5mm 1mm 0; border-radius: 2mm; background: var(--tint); color: var(--accent); }
.part { break-after: avoid; }
.part td { padding: 3mm 0 1mm; }
.line > * { padding: var(--gap) 0; border-block: 0.25mm solid var(--line); }
.line th div { display: flex; align-items: center; gap: 3mm; padding-right: 2mm; font-size: var(--title); text-align: left; }
.line th img { flex: none; width: var(--picture); height: var(--picture); }

.mark, .face { display: block; flex: none; width: var(--mark); height: var(--mark); margin: auto; }
.line .face { padding: calc(var(--mark) / 10); }
.mark { position: relative; border: 0.5mm solid var(--accent); border-radius: 50%; }
.shared { border-style: dashed; }
.none { width: 1.2mm; height: 1.2mm; border: 0; background: var(--line); }
.done { background: var(--tint); }
.done::after {
  content: ''; position: absolute; inset: 20% 35% 30%;
  border: solid var(--accent); border-width: 0 0.7mm 0.7mm 0; transform: rotate(45deg);
}

ul { --mark: 5mm; display: flex; flex-wrap: wrap; gap: 2mm 6mm; margin: 4mm 0; }
li { display: flex; align-items: center; gap: 1.5mm; font-size: 9pt; color: var(--muted); }
.proud { height: 24mm; padding: 4mm 6mm; border: 0.4mm solid var(--line); border-radius: 7mm; font-size: 13pt; color: var(--accent); }
.roomy .proud { height: 36mm; }
.tight .proud { display: none; }
`;
