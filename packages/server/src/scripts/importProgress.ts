// Prints an import's progress: a line for each step, with a bar on a terminal.
import { SingleBar } from 'cli-progress';
import type { ImportStep } from '../services/cities/importCity.ts';

const STEP_LABELS: Record<ImportStep, string> = {
  extract: '[1/4] Reading the extract',
  routing: '[2/4] Building the routing graph',
  mapTiles: '[3/4] Building the map tiles',
  search: '[4/4] Building the search index',
};

export function createProgressPrinter() {
  const bar = new SingleBar({
    format: '{bar} {percentage}%',
    clearOnComplete: true,
    linewrap: true,
  });
  let currentStep: ImportStep | null = null;
  return {
    printProgress: (step: ImportStep, fraction: number) => {
      if (step !== currentStep) {
        currentStep = step;
        bar.stop();
        console.log(STEP_LABELS[step]);
      } else if (bar.isActive) {
        bar.update(fraction);
      } else {
        bar.start(1, fraction);
      }
    },
    stopPrinting: () => bar.stop(),
  };
}
