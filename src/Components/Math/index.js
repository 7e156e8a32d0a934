export { default as CellText } from './CellText';
export { default as HtmlPage } from './HtmlPage';
export { default as MathView } from './MathView';
export { default as RichText } from './RichText';
