export { default as Plot } from './Plot';
export { default as ZoomablePlot } from './ZoomablePlot';
