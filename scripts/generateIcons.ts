import { writeFile } from 'node:fs/promises';
import { Resvg } from '@resvg/resvg-js';
import { artworkPalettes } from '@/theme/colors';
import { runCommand } from './support/runCommand';

const { highlight, body, halo } = artworkPalettes.sunrise;

const GRADIENTS = `<defs>
  <radialGradient id="warm" cx="0.3" cy="0.26" r="1.02">
    <stop offset="0" stop-color="${highlight}"/><stop offset="0.42" stop-color="${body}"/>
    <stop offset="0.58" stop-color="${body}"/><stop offset="1" stop-color="${halo}"/>
  </radialGradient>
</defs>`;

const SQUARE = '<rect width="100" height="100" fill="url(#warm)"/>';
const DISC = '<circle cx="50" cy="50" r="46" fill="url(#warm)"/>';

/** Draws the mark `width` units wide, centred in a 100-unit square. */
function drawMark(width: number, strokeWidth = 2.6): string {
  return `<g transform="translate(50 50) scale(${width / 96}) translate(-48 -32)" stroke="#fff" stroke-width="${strokeWidth}">
    <circle cx="32" cy="32" r="30" fill="none"/><circle cx="64" cy="32" r="30" fill="none"/>
    <path d="M48 6.62a30 30 0 0 1 0 50.76a30 30 0 0 1 0-50.76z" fill="#fff" stroke="none"/>
  </g>`;
}

const IMAGES = [
  { name: 'icon', size: 1024, content: SQUARE + drawMark(70) },
  { name: 'adaptive-icon-background', size: 1024, content: SQUARE },
  { name: 'adaptive-icon-foreground', size: 1024, content: drawMark(48) },
  { name: 'splash', size: 800, content: DISC + drawMark(58) },
  { name: 'notification-icon', size: 96, content: drawMark(90, 6) },
];

runCommand(async () => {
  for (const { name, size, content } of IMAGES) {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">${GRADIENTS}${content}</svg>`;
    await writeFile(
      `assets/${name}.png`,
      new Resvg(svg, { fitTo: { mode: 'width', value: size } }).render().asPng(),
    );
  }
});
