import { createTypesetter } from '../typeset/typesetter.js';
import { connect, reportHeight, root } from './bridge.js';
import './screen.css';

const report = reportHeight();

connect({
  content({ lines, centered, scale }) {
    root.className = centered ? 'centered' : '';
    root.style.fontSize = `${scale}rem`;
    root.innerHTML = createTypesetter({ language: document.documentElement.lang }).lines(lines);
    report();
  },
});
