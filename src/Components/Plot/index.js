export { default as Plot } from './Plot';
export { default as PlotPanel } from './PlotPanel';
export { default as ZoomablePlot } from './ZoomablePlot';
