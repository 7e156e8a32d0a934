import { solveSymbolic } from '../../engine/symbolic/solveSymbolic.js';

self.onmessage = ({ data: { request, context } }) => self.postMessage(solveSymbolic(request, context));
