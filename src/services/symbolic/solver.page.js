// Runs each problem in a worker of its own, which can be killed and leaves nothing for the next one.
import workerScript from '../../generated/symbolicWorker.js';
import { connect, send } from '../../presentation/pages/bridge.js';

const address = URL.createObjectURL(new Blob([workerScript], { type: 'text/javascript' }));
// The next problem's worker starts up while the student is still typing.
let worker = new Worker(address);

function replaceUsedWorker() {
  if (!worker.onmessage) return;
  worker.terminate();
  worker = new Worker(address);
}

connect({
  content(job) {
    replaceUsedWorker();
    if (!job) return;
    const answer = (entry) => send({ type: 'answer', id: job.id, entry });
    worker.onmessage = ({ data }) => answer(data);
    worker.onerror = () => answer(null);
    worker.postMessage(job);
  },
});
