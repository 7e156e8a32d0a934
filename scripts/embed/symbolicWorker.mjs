import { bundle } from './bundle.mjs';
import { writeTextModule } from './files.mjs';

export async function embedSymbolicWorker() {
  const { script } = await bundle('src/services/symbolic/solver.worker.js');
  writeTextModule('symbolicWorker', script);
}
