import type { Measurements } from '../../contracts/analysis';
import {
  formatDimensions,
  formatVolume,
  formatGrams,
} from '../../contracts/formatting';
import {
  computeWeightGrams,
  DEFAULT_MATERIAL,
} from '../../contracts/materials';

/** The colors follow the app's palettes. */
const PAGE_HTML = /* html */ `
<style>
  :root {
    --stage-center: #f6f6f8; --stage-edge: #e4e4e9; --surface: #ffffff; --border: #e0e0e4;
    --text: #09090b; --secondary-text: #55555e; --accent: #087a36;
  }
  @media (prefers-color-scheme: dark) {
    :root {
      --stage-center: #3b3b3e; --stage-edge: #2b2b2d; --surface: #272727; --border: #414144;
      --text: #ffffff; --secondary-text: #a8a8a8; --accent: #2fcb6b;
    }
  }
  [hidden] { display: none !important; }
  body {
    display: flex; flex-direction: column; color: var(--text);
    background: radial-gradient(70% 70% at 50% 42%, var(--stage-center), var(--stage-edge));
    font: 17px system-ui, sans-serif; font: -apple-system-body;
    -webkit-user-select: none; user-select: none;
  }
  main { position: relative; flex: 1; display: grid; place-items: center; touch-action: none; }
  img { position: absolute; inset: 0; width: 100%; height: 100%; object-fit: contain; }
  progress { accent-color: var(--accent); }
  p { z-index: 1; max-width: 20em; margin: 24px; text-align: center; line-height: 1.4; color: var(--secondary-text); }
  dl {
    box-sizing: border-box; width: min(100% - 32px, 480px); margin: 0 auto 16px; padding: 4px 16px;
    border: 1px solid var(--border); border-radius: 16px; background: var(--surface); font-size: 0.9em;
  }
  dl div { display: flex; flex-wrap: wrap; justify-content: space-between; gap: 0 16px; padding: 12px 0; }
  dl div + div { border-top: 1px solid var(--border); }
  dt { color: var(--secondary-text); }
  dd { margin: 0; font-weight: 600; font-variant-numeric: tabular-nums; }
</style>
<main>
  <progress aria-label="Loading model" value="0"></progress>
  <p role="alert" hidden></p>
</main>
<dl hidden></dl>`;

function listFigures({
  dimensionsMm,
  volumeCm3,
  isVolumeApproximate,
}: Measurements): [string, string][] {
  const figures: [string, string][] = [];
  if (dimensionsMm) figures.push(['Size', formatDimensions(dimensionsMm)]);
  if (volumeCm3 !== null) {
    const { name, densityGcm3 } = DEFAULT_MATERIAL;
    figures.push(
      [
        isVolumeApproximate ? 'Volume (approximate)' : 'Volume',
        formatVolume(volumeCm3),
      ],
      [
        `Estimated weight, solid ${name}`,
        formatGrams(computeWeightGrams(volumeCm3, densityGcm3)),
      ],
    );
  }
  return figures;
}

function createTextElement(tagName: string, text: string): HTMLElement {
  return Object.assign(document.createElement(tagName), { textContent: text });
}

/** The Quick Look page's elements. */
export class PageView {
  readonly stage: HTMLElement;
  private readonly progress: HTMLProgressElement;
  private readonly message: HTMLElement;
  private readonly figures: HTMLElement;

  constructor() {
    document.body.insertAdjacentHTML('beforeend', PAGE_HTML);
    this.stage = document.querySelector('main')!;
    this.progress = document.querySelector('progress')!;
    this.message = document.querySelector('p')!;
    this.figures = document.querySelector('dl')!;
  }

  showProgress(fraction: number): void {
    this.progress.value = fraction;
  }

  hideProgress(): void {
    this.progress.hidden = true;
  }

  showFigures(measurements: Measurements): void {
    for (const [label, value] of listFigures(measurements)) {
      const row = document.createElement('div');
      row.append(
        createTextElement('dt', label),
        createTextElement('dd', value),
      );
      this.figures.append(row);
      this.figures.hidden = false;
    }
  }

  showImage(pngBase64: string): void {
    const image = new Image();
    image.alt = 'The file’s preview picture';
    image.src = `data:image/png;base64,${pngBase64}`;
    this.stage.append(image);
  }

  /** Keeps the first message, which names the cause of any later failure. */
  showMessage(text: string): void {
    this.hideProgress();
    this.message.textContent ||= text;
    this.message.hidden = false;
  }
}
