import { solve } from '../../../dev/testing/solve.js';
import { methods } from '../../engine/methods/catalog.js';
import { guideOf } from '../methodGuide.js';
import { worksheetOf } from '../worksheet.js';
import { sceneSvg } from './sceneSvg.js';

const wording = { language: 'en', decimalSep: '.' };

// In a decimal arithmetic a missing value throws, where in double its mark would silently be left out.
test.each(methods.map(({ id }) => id))('every plot of every example of %s is drawn', (id) => {
  for (const { inputs } of guideOf(id, wording).examples) {
    const { run } = solve(id, inputs, { arithmetic: 'hp32' });
    if (!run) continue;
    const { plots, steps } = worksheetOf(run, wording);
    const someSteps = [null, 0, steps.count >> 1, steps.count - 1];
    const scenes = plots.flatMap((plot) =>
      (plot.followsStep ? someSteps : [null]).map((step) => plot.sceneAt(step)),
    );
    const pictures = scenes.map((scene) => sceneSvg(scene, { width: 300, height: 240, ...wording }));
    expect(pictures.filter((svg) => /NaN|Infinity|undefined/.test(svg))).toEqual([]);
  }
});
